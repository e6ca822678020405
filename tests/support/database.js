import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';
import {copyEmptyDatabase} from './emptyDatabase.js';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export function createFolder() {
  const DATA_DIR = fs.mkdtempSync(join(tmpdir(), 'medicine-reminder-'));
  return {env: {DATA_DIR}, drop: () => fs.rmSync(DATA_DIR, {recursive: true})};
}

export const usesRealPostgres = Boolean(TEST_DATABASE_URL);

/** Empty storage for a server: in TEST_DATABASE_URL's cluster, or embedded. */
export async function createStorage() {
  if (!usesRealPostgres) {
    const folder = createFolder();
    await copyEmptyDatabase(folder.env.DATA_DIR);
    return folder;
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    env: {DATABASE_URL: new URL(name, TEST_DATABASE_URL).href},
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

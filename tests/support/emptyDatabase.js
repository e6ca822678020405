import {createHash, randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

const inProject = path =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

// An install empties this folder, so only the server's own settings can outdate it.
const settings = createHash('sha256')
  .update(fs.readFileSync(inProject('server/database/pglite.js')))
  .digest('hex');
const KEPT = inProject(`node_modules/.cache/empty-database-${settings}`);

async function make() {
  const {runPglite} = await import('../../server/database/pglite.js');
  const draft = `${KEPT}-${randomUUID()}`;
  fs.mkdirSync(draft, {recursive: true});
  await (await runPglite(draft, {log: console})).close();
  try {
    fs.renameSync(draft, KEPT);
  } catch (error) {
    // Another test file made it meanwhile.
    if (!fs.existsSync(KEPT)) throw error;
    fs.rmSync(draft, {recursive: true});
  }
}

/** Copies in an embedded database with no tables. Making one takes far longer. */
export async function copyEmptyDatabase(dataDir) {
  if (!fs.existsSync(KEPT)) await make();
  fs.cpSync(KEPT, join(dataDir, 'database'), {recursive: true});
}

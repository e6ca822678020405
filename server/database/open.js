import {CamelCasePlugin, Kysely, Migrator, PostgresDialect} from 'kysely';
import pg from 'pg';
import {SetupError} from '../settings.js';
import {migrations} from './migrations.js';
import {openPostgresPool} from './postgres.js';

// Instants and versions are bigints that fit a JavaScript number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

const queriesOn = pool => new Kysely({dialect: new PostgresDialect({pool})});

async function migrate(pool) {
  const provider = {getMigrations: async () => migrations};
  const db = queriesOn(pool);
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (!error) return;
  await pool.end();
  if (/^corrupted migrations/.test(error.message)) {
    throw new SetupError(
      'This data was written by a newer version of the server.',
    );
  }
  throw error.code || /timeout/.test(error.message) ? cannotOpen(error) : error;
}

export const cannotOpen = ({message, code}) =>
  new SetupError(`The database cannot be opened: ${message || code}`);

async function openPool({databaseUrl, dataDir}, log) {
  if (!databaseUrl) {
    const {openEmbeddedPool} = await import('./embedded.js');
    const pool = await openEmbeddedPool(dataDir, {types, log});
    await migrate(pool);
    return pool;
  }
  const patient = openPostgresPool(databaseUrl, {types, log, isPatient: true});
  await migrate(patient);
  await patient.end();
  return openPostgresPool(databaseUrl, {types, log});
}

export async function openDatabase(settings, log) {
  const pool = await openPool(settings, log);
  const camelCase = new CamelCasePlugin({maintainNestedObjectKeys: true});
  return {db: queriesOn(pool).withPlugin(camelCase), pool};
}

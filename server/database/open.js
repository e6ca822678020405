import {CamelCasePlugin, Kysely, Migrator, PostgresDialect} from 'kysely';
import pg from 'pg';
import {migrations} from './migrations.js';

// Instants and versions are bigints that fit a JavaScript number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

async function openPool({databaseUrl, dataDir}, log) {
  if (!databaseUrl) {
    const {openEmbeddedPool} = await import('./embedded.js');
    return openEmbeddedPool(dataDir, {types});
  }
  const onError = error => log.warn({error}, 'database connection lost');
  return new pg.Pool({connectionString: databaseUrl, types})
    .on('connect', client => client.on('error', onError))
    .on('error', onError);
}

export async function openDatabase(settings, log) {
  const pool = await openPool(settings, log);
  const db = new Kysely({dialect: new PostgresDialect({pool})});
  const provider = {getMigrations: async () => migrations};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (error) {
    await pool.end();
    throw error;
  }
  const camelCase = new CamelCasePlugin({maintainNestedObjectKeys: true});
  return {db: db.withPlugin(camelCase), pool};
}

import {CamelCasePlugin, Kysely, Migrator, PostgresDialect} from 'kysely';
import pg from 'pg';
import {SetupError} from '../settings.js';
import {migrations} from './migrations.js';

// Instants and versions are bigints that fit a JavaScript number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

const statementNames = new Map();

/** Kysely cannot name a statement, so one that is worth preparing says so in a comment. */
class PreparingClient extends pg.Client {
  query(text, values, ...rest) {
    if (!text.startsWith?.('-- prepared'))
      return super.query(text, values, ...rest);
    if (!statementNames.has(text))
      statementNames.set(text, `s${statementNames.size}`);
    return super.query({name: statementNames.get(text), text, values});
  }
}

async function openPool({databaseUrl, dataDir}, log) {
  if (!databaseUrl) {
    const {openEmbeddedPool} = await import('./embedded.js');
    return openEmbeddedPool(dataDir, {types});
  }
  const onError = error => log.warn({error}, 'database connection lost');
  return new pg.Pool({
    connectionString: databaseUrl,
    types,
    Client: PreparingClient,
    connectionTimeoutMillis: 10_000,
  })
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
    if (/^corrupted migrations/.test(error.message)) {
      throw new SetupError(
        'This data was written by a newer version of the server.',
      );
    }
    throw error.code
      ? new SetupError(
          `The database cannot be opened: ${error.message || error.code}`,
        )
      : error;
  }
  const camelCase = new CamelCasePlugin({maintainNestedObjectKeys: true});
  return {db: db.withPlugin(camelCase), pool};
}

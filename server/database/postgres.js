import pg from 'pg';
import {SECOND} from '../../domain/time.js';

const DEADLINE = 15 * SECOND;

const statementNames = new Map();

/** Kysely cannot name a statement, so one that is worth preparing says so in a comment. */
function prepared(text, values) {
  if (!text.startsWith?.('-- prepared')) return [text, values];
  if (!statementNames.has(text))
    statementNames.set(text, `s${statementNames.size}`);
  return [{name: statementNames.get(text), text, values}];
}

class Client extends pg.Client {
  query(text, values, callback) {
    if (callback) return super.query(text, values, callback);
    return super.query(...prepared(text, values)).catch(error => {
      // pg would hand the silent connection to the next caller.
      if (error.message === 'Query read timeout')
        this.connection.stream.destroy(error);
      throw error;
    });
  }

  /** Waits for no goodbye, which a silent server never sends. */
  end(callback) {
    const ended = super.end(callback);
    this.connection.stream.destroySoon();
    return ended;
  }
}

// The database keeps the deadline too, or the locks of a lost connection would stay.
// JIT can spend a second on a statement that takes a millisecond.
function setUpSession(client) {
  const deadline = Number(client.connectionParameters.query_timeout);
  return client.query(`
    set jit = off;
    set statement_timeout = ${deadline};
    set idle_in_transaction_session_timeout = ${2 * deadline}`);
}

/** With `isPatient`, a statement may take as long as it needs. */
export function openPostgresPool(connectionString, {types, log, isPatient}) {
  const onError = error => log.warn({error}, 'database connection lost');
  return new pg.Pool({
    connectionString,
    types,
    Client,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: DEADLINE,
    ...(!isPatient && {query_timeout: DEADLINE, onConnect: setUpSession}),
  })
    .on('connect', client => client.on('error', onError))
    .on('error', onError);
}

import {once} from 'node:events';
import {isIPv6} from 'node:net';
import {promisify} from 'node:util';
import pino from 'pino';
import {createLimits} from './accounts/limits.js';
import {loadSecret} from './accounts/secret.js';
import {createSessions} from './accounts/sessions.js';
import {openDatabase} from './database/open.js';
import {createSender} from './delivery/sender.js';
import {createStore} from './households/store.js';
import {createWatcher} from './households/watching.js';
import {createApp} from './http/app.js';
import {startJobs} from './jobs.js';
import {SetupError} from './settings.js';

// An error's other fields can hold a row, an address or a message's text.
const serializers = {error: ({code, stack}) => ({code, stack})};

export async function startServer(settings, {now = Date.now, print}) {
  const log = pino({level: settings.logLevel, serializers});
  const {db, pool} = await openDatabase(settings, log);
  const secret = await loadSecret(db);
  const services = {
    settings,
    now,
    log,
    db,
    store: createStore(db),
    secret,
    sender: createSender(settings, print),
    sessions: await createSessions({db, secret, now}),
    spend: createLimits({pool, secret}),
    watcher: createWatcher({db, now}),
  };
  const {host, port} = settings;
  const server = createApp(services).listen(port, host);
  await once(server, 'listening').catch(async ({code}) => {
    await db.destroy();
    throw new SetupError(
      `Cannot listen on ${host}:${port} (${code}). Set PORT or HOST.`,
    );
  });
  const stopJobs = startJobs(services);
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${server.address().port}`,
    services,
    async stop() {
      services.watcher.close();
      // Requests under way may finish, but their connections are not reused.
      const hurry = setInterval(() => server.closeIdleConnections(), 20);
      const force = setTimeout(() => server.closeAllConnections(), 2000);
      await Promise.all([promisify(server.close).call(server), stopJobs()]);
      clearInterval(hurry);
      clearTimeout(force);
      await db.destroy();
    },
  };
}

export function stopOnSignal(server) {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= server.stop()));
  }
}

import {once} from 'node:events';
import {isIPv6} from 'node:net';
import {promisify} from 'node:util';
import {createLimits} from './accounts/limits.js';
import {loadSecret} from './accounts/secret.js';
import {createSessions} from './accounts/sessions.js';
import {cannotOpen, openDatabase} from './database/open.js';
import {createStorageCheck} from './database/space.js';
import {createSender} from './delivery/sender.js';
import {createStore} from './households/store.js';
import {createWatcher} from './households/watching.js';
import {createApp} from './http/app.js';
import {startJobs} from './jobs.js';
import {createLog} from './log.js';
import {SetupError} from './settings.js';

export async function startServer(settings, {now = Date.now, print}) {
  const log = createLog(settings.logLevel);
  const {db, pool} = await openDatabase(settings, log);
  const secret = await loadSecret(db).catch(async error => {
    await db.destroy();
    throw cannotOpen(error);
  });
  const services = {
    settings,
    now,
    log,
    db,
    store: createStore(db),
    checkStorage: createStorageCheck(db),
    secret,
    sender: createSender(settings, print),
    sessions: await createSessions({db, secret, now}),
    spend: createLimits({pool, secret, settings, log}),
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
      const force = setTimeout(() => {
        services.sender.close();
        server.closeAllConnections();
      }, 2000);
      await Promise.all([promisify(server.close).call(server), stopJobs()]);
      clearInterval(hurry);
      clearTimeout(force);
      services.sender.close();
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

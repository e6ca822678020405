import {fileURLToPath} from 'node:url';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import {Refusal, accept} from '../../domain/refusal.js';
import {fromWire, toWire} from '../../domain/wire.js';
import {addConsole} from '../console/pages.js';
import {ROUTES} from '../routes/index.js';
import {callerAt} from './callers.js';
import {handleErrors} from './errors.js';

const WEB_APP = fileURLToPath(new URL('../../dist', import.meta.url));
const HASHED_FILE = /[-.][\da-f]{32}[.@]/;

const serveWebApp = express.static(WEB_APP, {
  setHeaders(response, path) {
    const forever = 'public, max-age=31536000, immutable';
    response.set(
      'Cache-Control',
      HASHED_FILE.test(path) ? forever : 'no-cache',
    );
  },
});

const LARGEST_BODY_KB = 1024;

/** Reading JSON holds up everyone, so a request counts once more for each KB. */
function costOf(request) {
  if (!request.is('json')) return 1;
  const length = request.get('Content-Length');
  const isKnown = length && !request.get('Content-Encoding');
  const kilobytes = isKnown ? Math.floor(length / 1024) : Infinity;
  return 1 + Math.min(kilobytes, LARGEST_BODY_KB);
}

/** Runs before the body is read. */
const admitterFor = (route, services) => async (request, response, next) => {
  const token = request.get('Authorization')?.replace(/^Bearer +/i, '') ?? '';
  const caller = route.isPublic ? {} : await services.sessions.identify(token);
  const whose = caller.user?.id ?? callerAt(request.ip);
  await services.spend('requests', whose, costOf(request));
  response.locals.caller = caller;
  next();
};

const handlerFor = (route, services) => async (request, response) => {
  const {caller} = response.locals;
  const {params} = request;
  // No id holds such a character, and PostgreSQL fails on a NUL.
  if (/\p{Cc}/u.test(params.id ?? '')) throw new Refusal('notFound');
  const query = route.query && accept(route.query, request.query);
  const body = route.body && accept(route.body, request.body ?? {});
  const call = {...caller, params, query, body, request, response};
  const reply = await route.answer(call, services);
  response.set('Cache-Control', 'no-store');
  response.status(route.status ?? 200);
  // A route with much to say writes its own JSON, a little at a time.
  if (Buffer.isBuffer(reply)) response.type('json').send(reply);
  else response.json(reply);
};

export function createApp(services) {
  const app = express();
  app.set('json replacer', toWire);
  app.set('etag', false);
  app.set('trust proxy', services.settings.trustedProxies);
  // A local run is plain HTTP, also when a phone reaches it over the network.
  const directives = {
    upgradeInsecureRequests: null,
    // The chart draws with WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  };
  const compress = compression();
  const readJson = express.json({
    limit: `${LARGEST_BODY_KB}kb`,
    reviver: fromWire,
  });
  app.use(helmet.noSniff(), helmet.hsts());
  for (const route of ROUTES) {
    const {method, path, isBulky = method === 'get'} = route;
    const before = isBulky ? [readJson, compress] : [readJson];
    app[method](
      path,
      admitterFor(route, services),
      before,
      handlerFor(route, services),
    );
  }
  // Its other headers mean something only on a page.
  app.use(helmet({contentSecurityPolicy: {directives}}), compress);
  addConsole(app, services);
  app.use(serveWebApp);
  app.use(() => {
    throw new Refusal('notFound');
  });
  app.use(handleErrors(services.log));
  return app;
}

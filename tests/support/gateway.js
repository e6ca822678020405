import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';

/**
 * A text gateway on loopback. `texts` are those that it accepted. If `misbehave`
 * (text, response) returns true, the reply is left to it.
 */
export async function openGateway() {
  const gateway = {texts: [], misbehave: () => false};
  const server = createServer(async (request, response) => {
    // A sender may break off at its deadline.
    const text = await json(request).catch(() => void response.destroy());
    if (!text || gateway.misbehave(text, response)) return;
    gateway.texts.push(text);
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(gateway, {
    url: `http://127.0.0.1:${server.address().port}/send`,
    alertsTo: number =>
      gateway.texts
        .filter(({to, text}) => to === number && !text.includes('code is'))
        .map(({text}) => text),
    close: () => new Promise(done => server.close(done).closeAllConnections()),
  });
}

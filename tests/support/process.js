import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {eventually} from './eventually.js';
import {lastCodeTo} from './server.js';

const MAIN = fileURLToPath(new URL('../../server/main.js', import.meta.url));

/** The server as a process of its own. It rejects if the server gives up. */
export async function spawnServer(
  env,
  [command, ...parts] = [process.execPath, MAIN],
  cwd,
) {
  const child = spawn(command, parts, {
    cwd,
    env: {PATH: process.env.PATH, PORT: '0', ...env},
  });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', text => {
        output += text;
        const [, address] = /ready at (\S+)\n/.exec(text) ?? [];
        if (address) resolve(address);
      });
    }
    exited.then(() => reject(new Error(output)));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    codeFor: contact =>
      eventually(() => lastCodeTo(contact, output.split('\n'))),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

import {parentPort, workerData} from 'node:worker_threads';
import {createHttpApi} from '../../src/services/api/httpApi.js';
import {createMemoryServer} from '../support/memoryApi.js';
import {createClock} from '../support/clock.js';
import {simulate} from './days.js';

function memoryBackend() {
  const clock = createClock(0);
  return {
    clock,
    api: createMemoryServer(clock),
    codeFor: () => '123456',
    stop() {},
  };
}

async function realBackend() {
  const {startTestServer} = await import('../support/server.js');
  const server = await startTestServer();
  return {...server, api: createHttpApi(server.url)};
}

for (const seed of workerData.seeds) {
  const backend = await (workerData.server ? realBackend() : memoryBackend());
  const result = await simulate(seed, backend, workerData).catch(error => ({
    seed,
    violations: [error.stack],
  }));
  await backend.stop();
  parentPort.postMessage(result);
}

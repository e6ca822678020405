import {execFile} from 'node:child_process';
import {describe, test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {expect} from 'expect';

const script = fileURLToPath(new URL('clockChanges.js', import.meta.url));

describe('dose times on every 2027 clock change', {concurrency: 2}, () => {
  for (const TZ of [
    'UTC',
    'America/New_York',
    'Australia/Lord_Howe',
    'Europe/London',
  ]) {
    test(`agree with Temporal in every zone, on a host in ${TZ}`, async () => {
      const {stdout} = await promisify(execFile)(process.execPath, [script], {
        env: {TZ},
      });
      const {changes, wrong} = JSON.parse(stdout);
      expect(changes).toBeGreaterThan(200);
      expect(wrong).toEqual([]);
    });
  }
});

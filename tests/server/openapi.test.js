import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {expect} from 'expect';

test('docs/openapi.json is what `npm run docs:api` makes', () => {
  const made = execFileSync(process.execPath, ['scripts/openapi.mjs'], {
    encoding: 'utf8',
  });
  expect(readFileSync('docs/openapi.json', 'utf8')).toBe(made);
});

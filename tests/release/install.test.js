import {execSync} from 'node:child_process';
import fs from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {pathToFileURL} from 'node:url';
import {expect} from 'expect';
import {MINUTE, toWall} from '../../domain/time.js';
import {Person, launchChromium} from '../support/browser.js';
import {createFolder} from '../support/database.js';
import {spawnServer} from '../support/process.js';

const run = (command, cwd) => execSync(command, {cwd, encoding: 'utf8'}).trim();

const SOURCES = {
  'npm pack’s file': folder =>
    join(
      folder,
      run(`npm pack --silent --pack-destination ${folder}`).split('\n').at(-1),
    ),
  // It installs and builds everything again, which takes minutes.
  ...(process.env.FOR_RELEASE && {
    'a git URL': () => `git+${pathToFileURL(process.cwd())}`,
  }),
};

for (const [name, sourceIn] of Object.entries(SOURCES)) {
  test(`installed from ${name}, the command serves the app and the main job runs`, async t => {
    const {env, drop} = createFolder();
    const folder = env.DATA_DIR;
    run(`npm init -y && npm install --silent ${sourceIn(folder)}`, folder);
    expect(fs.existsSync(join(folder, 'node_modules/react-native'))).toBe(
      false,
    );
    const server = await spawnServer(
      {},
      [join(folder, 'node_modules/.bin/senior-medicine-reminder')],
      folder,
    );
    const browser = await launchChromium();
    t.after(() => Promise.all([browser.close(), server.stop()]).then(drop));

    const page = await (await fetch(server.url)).text();
    const {headers} = await fetch(
      server.url + /src="([^"]+\.js)"/.exec(page)[1],
    );
    expect([
      headers.get('Content-Encoding'),
      headers.get('Cache-Control'),
    ]).toEqual([
      expect.stringMatching(/gzip|br/),
      expect.stringContaining('immutable'),
    ]);

    const rose = await Person.open(browser, server);
    await rose.register();
    await rose.addMedicine({
      time: toWall(Date.now() + 10 * MINUTE, 'Europe/Berlin').time,
      compartment: 3,
    });
    await rose.tap('Back');
    await rose.pairBox();
    await rose.takeFromBox(3);
    await rose.sees('29 left', 'compartment-3');
    expect(rose.problems).toEqual([]);
  });
}

import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {after, afterEach, before, beforeEach} from 'node:test';
import {expect} from 'expect';
import {chromium} from 'playwright-core';
import {signUp} from './client.js';
import {MONDAY_MORNING, startTestServer} from './server.js';

export const launchChromium = () =>
  chromium.launch({
    executablePath:
      process.env.CHROMIUM ??
      execFileSync('sh', [
        '-c',
        'command -v chromium || command -v chromium-browser || command -v google-chrome',
      ])
        .toString()
        .trim(),
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--enable-unsafe-swiftshader',
    ],
  });

const WIDE = {width: 1100, height: 900};

/** One person's browser, driven by what they can see. */
export class Person {
  taps = 0;
  problems = [];

  static async open(browser, server, options = {}) {
    const context = await browser.newContext({
      viewport: WIDE,
      locale: 'en-GB',
      timezoneId: 'Europe/Berlin',
      ...options,
    });
    context.setDefaultTimeout(20_000);
    if (server.clock) await context.clock.install({time: server.clock.now()});
    const page = await context.newPage();
    const person = Object.assign(new Person(), {server, context, page});
    page.on('pageerror', error => person.problems.push(error.stack));
    page.on('console', message => {
      // The browser logs every refused or failed request, expected ones too.
      const isError =
        message.type() === 'error' &&
        !/Failed to load resource/.test(message.text());
      if (isError) person.problems.push(message.text());
    });
    page.on('request', request => {
      if (
        !/^(data|blob):/.test(request.url()) &&
        !request.url().startsWith(server.url)
      ) {
        person.problems.push(`A request to another host: ${request.url()}`);
      }
    });
    await page.goto(server.url);
    return person;
  }

  /** A test id, or else the whole page. */
  part(id) {
    return id ? this.page.getByTestId(id).filter({visible: true}) : this.page;
  }

  control(name, within) {
    const exact = typeof name === 'string';
    return ['button', 'tab', 'radio', 'checkbox', 'switch']
      .map(role => this.part(within).getByRole(role, {name, exact}))
      .reduce((all, one) => all.or(one))
      .last();
  }

  async tap(name, within) {
    this.taps += 1;
    await this.control(name, within).click();
  }

  field(label) {
    return this.page.getByRole('textbox', {name: label, exact: true});
  }

  async type(label, text) {
    const field = this.field(label);
    const hasFocus = await field.evaluate(input => input.matches(':focus'));
    if (!hasFocus) this.taps += 1;
    await field.fill(text);
  }

  text(text, within) {
    return this.part(within).getByText(text).filter({visible: true});
  }

  sees(text, within) {
    // A tab that lies beneath another still counts as visible.
    const onTop = this.page.locator(':not([aria-hidden="true"] *)');
    return this.text(text, within).and(onTop).first().waitFor();
  }

  seesNo(text, within) {
    return this.text(text, within).first().waitFor({state: 'hidden'});
  }

  async signIn(contact) {
    await this.type('E-mail or phone number', contact);
    await this.tap('Send me a code');
    await this.sees('Enter your code');
    await this.type('6-digit code', await this.server.codeFor(contact));
  }

  async register(role = 'I take medicines', name = 'Rose') {
    this.contact = `${randomUUID()}@example.com`;
    await this.signIn(this.contact);
    await this.tap(role);
    await this.type('Your name', name);
    await this.tap('Start');
    await this.control('Settings').waitFor();
  }

  async addMedicine({
    name = 'Aspirin',
    time,
    stock = '30',
    compartment,
    ...more
  }) {
    await this.tap('Medicines');
    await this.tap('Add medicine');
    await this.type('Name', name);
    await this.type('Time', time);
    await this.type('In stock', stock);
    for (const [label, text] of Object.entries(more))
      await this.type(label, text);
    if (compartment) await this.tap(`Compartment ${compartment}`);
    await this.tap('Save medicine');
    await this.sees(name, 'medicine');
  }

  /** From the list of medicines, does one of the things in a medicine's sheet. */
  async onMedicine(name, action) {
    await this.tap(new RegExp(`^${name}`));
    await this.tap(action);
  }

  /** From Today, opens the round at a time. */
  openRound(time) {
    return this.tap(new RegExp(`^0?${time}`), 'today');
  }

  /** From Today, checks what the sheet of a round says. */
  async seesInRound(time, text) {
    await this.openRound(time);
    await this.sees(text);
    await this.tap('Close');
  }

  openToDos() {
    return this.tap(/things? to do/);
  }

  /** Chooses in a row that opens its choices. */
  async pick(label, choice) {
    await this.tap(new RegExp(`^${label}: `));
    await this.tap(choice);
  }

  /** From Today, and ends on the box screen. */
  async pairBox() {
    await this.tap('Pill box');
    await this.enterBoxCode();
  }

  async enterBoxCode() {
    await this.tap(/Practice box PB-/);
    const code = await this.part('practice-code').first().innerText();
    await this.field('Box code').fill(code);
    await this.sees(/^Connected/);
  }

  /** Opens a lid and closes it. The right amount comes out, unless `pills` says otherwise. */
  async takeFromBox(no, pills) {
    await this.part(`lid-${no}`).click();
    await this.control('Close the lid').waitFor();
    const said = await this.part('practice-out').innerText();
    const out = Number(/\d+/.exec(said));
    const more = (pills ?? out) - out;
    for (let left = Math.abs(more); left > 0; left--)
      await this.control(
        more > 0 ? 'Take a pill out' : 'Put a pill in',
      ).click();
    await this.control('Close the lid').click();
  }

  openLid(no) {
    this.taps += 1;
    return this.part(`compartment-${no}`).click();
  }

  /** From the box screen, does one of the things in a lid's sheet. */
  async onLid(no, action) {
    await this.openLid(no);
    await this.tap(action);
  }

  boxCommands() {
    return this.part('practice-commands')
      .innerText()
      .then(text => text.split('\n'));
  }
}

/** Gives a test file a real server and Chromium, and each test a fresh morning. */
export function stageForTests(serverOptions) {
  let people = [];
  const stage = {
    async visitor(options) {
      people.push(await Person.open(stage.browser, stage.server, options));
      return people.at(-1);
    },
    /** Signs in, in the browser, to an account that the API made. */
    async arrive(account, options) {
      const person = await stage.visitor(options);
      await person.signIn(account.contact);
      await person.control('Settings').waitFor();
      return person;
    },
    /** On a busy machine, the first search can outlast the app's patience. */
    loadPlaces: account => account.get('/places?q=rome'),
    senior: details => signUp(stage.server, 'senior', details),
    /** Moves every clock to a time in Berlin, on the Monday or days after it. */
    async jumpTo(time, days = 0) {
      const at = Date.parse(`2027-02-01T${time}+01:00`) + days * 86_400_000;
      stage.server.clock.set(at);
      for (const {context, page} of people) {
        await context.clock.fastForward(
          at + 1 - (await page.evaluate(() => Date.now())),
        );
      }
    },
  };
  before(async () => {
    stage.server = await startTestServer({isRunning: true, ...serverOptions});
    stage.browser = await launchChromium();
  });
  beforeEach(() => stage.server.clock.set(MONDAY_MORNING));
  afterEach(async test => {
    const leaving = people;
    people = [];
    for (const [index, {page, context}] of leaving.entries()) {
      const name = test.name.replace(/\W+/g, '-').slice(0, 60);
      if (!test.passed)
        await page.screenshot({path: `test-output/last/${name}-${index}.png`});
      await context.close();
    }
    expect(leaving.flatMap(({problems}) => problems)).toEqual([]);
  });
  after(async () => {
    await stage.browser?.close();
    await stage.server.stop();
  });
  return stage;
}

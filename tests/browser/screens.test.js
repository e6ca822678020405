import {test} from 'node:test';
import {expect} from 'expect';
import {DAY, HOUR} from '../../domain/time.js';
import {stageForTests} from '../support/browser.js';
import {
  addCaretaker,
  book,
  bookAndAccept,
  openConsole,
  seniorAt,
} from '../support/care.js';
import {
  addFamily,
  addMedicine,
  listOf,
  sendWrites,
  signUp,
} from '../support/client.js';
import {eventually} from '../support/eventually.js';
import {axeFaults, layoutFaults, settled} from '../support/layout.js';
import {TOURS} from '../support/tours.js';

const stage = stageForTests();

// Each is walked at both widths, in light and in dark. High contrast adds
// borders, so with the largest text it leaves the least room.
const LOOKS = [
  {textScale: 1, highContrast: false},
  {textScale: 1.6, highContrast: true},
];

let staff;

/** A household with something on every screen. */
async function furnish() {
  const {server} = stage;
  staff ??= await openConsole(server);
  const senior = await seniorAt(server);
  await stage.loadPlaces(senior);
  await addMedicine(senior, {
    name: 'Hydrochlorothiazide',
    strength: '12.5 mg',
    compartment: 3,
    stock: 6,
    refillAt: 7,
    times: ['8', '20'],
  });
  await addMedicine(senior, {name: 'Metformin', times: ['7:01']});
  await addMedicine(senior, {name: 'Statin', compartment: 5, times: ['21']});
  const weekly = await addMedicine(senior, {
    name: 'Warfarin',
    compartment: 4,
    schedule: {times: ['7:02'], days: [1]},
  });
  const doses = await listOf(senior, 'doses');
  const {id} = doses.find(({medicineId}) => medicineId === weekly.id);
  await senior.post(`/doses/${id}/reports`, {state: 'taken'});
  const family = await addFamily(server, senior);
  await family.post('/seniors', {name: 'Albert', timezone: 'America/Chicago'});
  const at = server.clock.now();
  const reading = (days, value1) => ({
    type: 'saveReading',
    entryId: `r${days}`,
    reading: {type: 'bp', value1, value2: value1 - 55, at: at - days * DAY},
  });
  await sendWrites(
    senior,
    at,
    ...[151, 138, 142, 131].map((value, days) => reading(days, value)),
    {
      type: 'saveMilestone',
      entryId: 'm',
      milestone: {title: 'Walked to the gate', note: 'With a stick', at},
    },
    {
      type: 'saveAppointment',
      entryId: 'a',
      appointment: {
        title: 'Dr Weber',
        kind: 'doctor',
        place: 'Eye clinic',
        remindMin: 15,
        at: at + 7 * HOUR,
      },
    },
  );
  const caretaker = await addCaretaker(server, staff);
  await bookAndAccept(server, senior, caretaker, 4, 8);
  await book(server, senior, caretaker, 26, 30);
  return {
    senior,
    family,
    caretaker,
    newCaretaker: await signUp(server, 'caretaker'),
  };
}

const inkOf = page =>
  page
    .locator('h1')
    .last()
    .evaluate(title => getComputedStyle(title).color);

function inspector({page}, role, {highContrast, textScale}, faults) {
  let colorScheme = 'light';
  async function switchPalette() {
    const ink = await inkOf(page);
    colorScheme = colorScheme === 'light' ? 'dark' : 'light';
    await page.emulateMedia({colorScheme});
    await eventually(async () => expect(await inkOf(page)).not.toBe(ink));
  }
  return async screen => {
    async function check(width, ...checks) {
      // Tall, so that all of a screen is measured and pictured at once.
      await page.setViewportSize({width, height: 3400 * textScale});
      await settled(page);
      const look = `${width}-${textScale}-${colorScheme}`;
      for (const faultsOf of checks) {
        for (const fault of await faultsOf(page))
          faults.push(`${role}’s ${screen} at ${look}: ${fault}`);
      }
      if (process.env.SCREENSHOTS)
        await page.screenshot({
          path: `test-output/screens/${look}/${role}-${screen}.png`,
        });
    }
    const axe = runOnly => () => axeFaults(page, {highContrast, runOnly});
    await check(320, layoutFaults, axe());
    await switchPalette();
    await check(390, layoutFaults, axe('color-contrast'));
  };
}

test('the checks find a small control, clipped text and weak contrast', async () => {
  const person = await stage.visitor();
  await person.sees('Welcome');
  await person.page.addStyleTag({
    content:
      'input {min-height: 0 !important; padding: 0 !important} h1 {white-space: nowrap !important; width: 30px; color: #666 !important}',
  });
  const faults = [
    ...(await layoutFaults(person.page)),
    ...(await axeFaults(person.page, {highContrast: true})),
  ];
  expect(faults.join()).toMatch(
    /Too small.*Clipped: Welcome.*color-contrast: <h1/s,
  );
});

for (const look of LOOKS) {
  const {textScale, highContrast} = look;
  test(`every screen has large controls, whole text and enough contrast, at ${textScale} times the text${highContrast ? ' in high contrast' : ''}`, async () => {
    const accounts = await furnish();
    await stage.jumpTo('08:05');
    const faults = [];
    for (const [role, tour] of Object.entries(TOURS)) {
      const account = accounts[role];
      await account?.patch('/me', look);
      const options = {viewport: {width: 390, height: 844}};
      const person = await (account
        ? stage.arrive(account, options)
        : stage.visitor(options));
      // Nobody has chosen a look before they have signed in.
      await tour(
        person,
        inspector(person, role, account ? look : LOOKS[0], faults),
      );
    }
    expect(faults).toEqual([]);
  });
}

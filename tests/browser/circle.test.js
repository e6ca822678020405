import {test} from 'node:test';
import {expect} from 'expect';
import {MINUTE} from '../../domain/time.js';
import {stageForTests} from '../support/browser.js';
import {
  addFamily,
  addMedicine,
  listOf,
  sendWrites,
  signUp,
} from '../support/client.js';

const stage = stageForTests();

/** Someone with no senior yet finds the same buttons on Today. */
async function openCircle(person) {
  await person.tap('Care');
  await person.control(/Care circle|Join with a code/).waitFor();
  if (await person.control('Care circle').isVisible())
    await person.tap('Care circle');
}

async function readInvitation(person, button) {
  await openCircle(person);
  await person.tap(button);
  const code = await person.part('invitation').innerText();
  await person.tap('Close');
  return code.toLowerCase();
}

async function enterInvitation(person, code) {
  await person.type('Invitation code', code);
  await person.tap('Next');
}

/** A new user at "About you", which they have filled in. */
async function newcomer(role, name) {
  const person = await stage.visitor();
  person.contact = `${name.toLowerCase()}@example.com`;
  await person.signIn(person.contact);
  await person.tap(role);
  await person.type('Your name', name);
  return person;
}

/** Tom, with the profile that he made for Mum and a code for her. */
async function tomWithProfile() {
  const maker = await signUp(stage.server, 'family');
  const profile = {name: 'Mum', timezone: 'Europe/Berlin'};
  const home = `/seniors/${(await maker.post('/seniors', profile)).body.id}`;
  const {code} = (await maker.post(`${home}/invites`, {role: 'self'})).body;
  await addMedicine({...maker, home});
  return {...maker, home, code};
}

test('family joins at sign-up, though the first code ran out, and is removed only when the server knows', async () => {
  const account = await stage.senior();
  await addMedicine(account);
  const rose = await stage.arrive(account);
  const code = await readInvitation(rose, 'Invite a family member');
  const tom = await newcomer('I help a family member', 'Tom');
  stage.server.clock.advance(11 * MINUTE);
  await tom.tap('Join with a code');
  await tom.tap('Send a new code');
  await tom.sees('Enter your code');
  await tom.type('6-digit code', await stage.server.codeFor(tom.contact));
  await enterInvitation(tom, code);
  await tom.sees('Rose invites you to Rose’s care circle, as Family');
  await tom.tap('Join as Family');
  await tom.sees('Aspirin', 'today');
  await rose.control('Remove Tom').waitFor();

  await rose.context.setOffline(true);
  await rose.tap('Remove Tom');
  await rose.tap('Remove Tom');
  await rose.sees('The server could not be reached');
  await rose.tap('Close');
  await rose.context.setOffline(false);
  await rose.tap('Remove Tom');
  await rose.tap('Remove Tom');
  await tom.sees('You are no longer in Rose’s care circle');
  expect(
    await tom.page.evaluate(() => JSON.stringify(localStorage)),
  ).not.toMatch(/Aspirin/);
});

test('a senior with a profile in use chooses one, and family can undo the joining', async () => {
  const maker = await tomWithProfile();
  const account = await stage.senior();
  await addMedicine(account);
  await stage.jumpTo('08:05');
  const [dose] = await listOf(account, 'doses');
  await account.post(`/doses/${dose.id}/reports`, {state: 'taken'});
  const rose = await stage.arrive(account);
  await openCircle(rose);
  await rose.tap('Join with a code');
  await enterInvitation(rose, maker.code);
  await rose.tap('Yes, I am Mum');
  await rose.tap('Keep the one from Tom: 1 medicine');
  await rose.tap('Delete mine and join');
  await rose.sees('Good morning, Mum');
  await rose.sees(/Taken/, 'today');
  expect(await rose.text('no longer in').count()).toBe(0);

  await maker.delete(`${maker.home}/members/${account.user.id}`);
  await rose.sees('You are no longer in Mum’s care circle');
  await rose.sees('Good morning, Rose');
});

test('family’s phone rings as its switch says after the senior joins, and for appointments either way', async () => {
  const maker = await tomWithProfile();
  const later = await addFamily(stage.server, maker, {displayName: 'Sue'});
  const [tom, sue] = [await stage.arrive(maker), await stage.arrive(later)];
  const ringSwitch = 'Ring this phone for Mum’s doses';
  await sue.tap('Settings');
  await sue.tap(ringSwitch);
  await sue.tap('Today');
  await (await stage.senior()).post('/invites/accept', {code: maker.code});
  const at = Date.parse('2027-02-01T09:00+01:00');
  await sendWrites(maker, stage.server.clock.now(), {
    type: 'saveAppointment',
    entryId: 'a',
    appointment: {title: 'Eyes', kind: 'check', remindMin: 60, at},
  });
  for (const person of [tom, sue]) {
    await person.sees('Eyes', 'today');
    await person.tap('Settings');
  }
  await stage.jumpTo('08:00:01');
  await sue.sees(/appointment today at 0?9:00/i);
  await tom.sees(/0?8:00 medicine/);
  const isOn = person =>
    person.control(ringSwitch).getAttribute('aria-checked');
  expect([await isOn(tom), await isOn(sue)]).toEqual(['true', 'false']);
});

test('family makes and edits two profiles, switches, and deletes one', async () => {
  const tom = await stage.visitor();
  await tom.register('I help a family member', 'Tom');
  for (const name of ['Mum', 'Dad']) {
    await openCircle(tom);
    await tom.tap('Add a senior');
    await tom.type('Name', name);
    await tom.tap('Save profile');
    await tom.sees(new RegExp(`^(For )?${name}$`));
  }
  await tom.tap('Settings');
  await tom.tap(/Dad’s profile/);
  await tom.tap(/Tap to change/);
  await tom.type('Country or large city', 'são paulo');
  await tom.tap(/Sao Paulo, Brazil/);
  await tom.type('Emergency note', 'Allergic to penicillin');
  await tom.tap('Save profile');
  await tom.tap('Today');
  await tom.sees(/3:00 in Sao Paulo/);
  await tom.addMedicine({name: 'Statin', time: '21'});
  await tom.tap('Back');
  await tom.tap('Mum');
  await tom.sees('Nothing scheduled');
  await openCircle(tom);
  await tom.tap('Delete Mum’s profile');
  await tom.tap('Yes, delete it all');
  await tom.tap('Today');
  await tom.sees('Statin', 'today');
  expect(await tom.control('Mum').count()).toBe(0);
});

test('a test reminder shows on the page, and settings reach a second phone and outlast a reload', async () => {
  const account = await stage.senior({displayName: 'Rsoe'});
  const rose = await stage.arrive(account);
  await rose.tap('Settings');
  await rose.tap('Change my name');
  await rose.type('Your name', 'Rose');
  await rose.tap('Save');
  await rose.sees('Rose’s profile');
  await account.patch('/me', {alertsByMessage: false});
  await rose.page
    .getByRole('switch', {name: /alerts by e.mail/, checked: false})
    .waitFor();
  for (const choice of ['130%', 'High contrast', 'Dark mode'])
    await rose.tap(choice);
  await rose.tap('Send a test reminder');
  await rose.sees('This is a test reminder');
  await rose.page.reload();
  await rose.tap('Settings');
  for (const choice of ['130%', 'High contrast', 'Dark mode']) {
    expect(await rose.control(choice).getAttribute('aria-checked')).toBe(
      'true',
    );
  }
});

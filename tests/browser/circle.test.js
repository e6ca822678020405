import {test} from 'node:test';
import {expect} from 'expect';
import {stageForTests} from '../support/browser.js';
import {addMedicine} from '../support/client.js';

const stage = stageForTests();

/** Someone with no senior yet finds the same buttons on Today. */
async function openCircle(person) {
  await person.tap('Care');
  await person.control(/Care circle|Join with a code/).waitFor();
  if (await person.control('Care circle').isVisible())
    await person.tap('Care circle');
}

async function passInvitation(from, button, to) {
  await openCircle(from);
  await from.tap(button);
  const code = await from.part('invitation').innerText();
  await from.tap('Close');
  await openCircle(to);
  await to.tap('Join with a code');
  await to.type('Invitation code', code.toLowerCase());
  await to.tap('Join');
}

test('family joins by code, and removal clears their phone', async () => {
  const account = await stage.senior();
  await addMedicine(account);
  const rose = await stage.arrive(account);
  const tom = await stage.visitor();
  await tom.register('I help a family member', 'Tom');
  await passInvitation(rose, 'Invite a family member', tom);
  await tom.sees('Aspirin', 'today');

  await rose.tap('Remove Tom');
  await rose.tap('Remove Tom');
  await tom.sees('You are no longer in Rose’s care circle');
  expect(
    await tom.page.evaluate(() => JSON.stringify(localStorage)),
  ).not.toMatch(/Aspirin/);
});

test('family makes and edits two profiles and switches, and a senior joins one', async () => {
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
  await tom.tap(/^Dad/);

  const dad = await stage.visitor();
  await dad.register('I take medicines', 'Al');
  await passInvitation(tom, 'Invite Dad to use the app', dad);
  await dad.sees('Statin', 'today');
});

test('a test reminder shows on the page, and display choices outlast a reload', async () => {
  const rose = await stage.arrive(await stage.senior());
  await rose.tap('Settings');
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

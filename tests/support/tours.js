import {randomUUID} from 'node:crypto';
import {DAY} from '../../domain/time.js';
import {signUp} from './client.js';

/**
 * Walks steps: a name to tap, [label, text] to type, {sees} to wait for, or
 * {look} to inspect the screen under that name.
 */
const tour = steps => async (person, inspect) => {
  for (const step of steps) {
    if (typeof step === 'function') await step(person);
    else if (Array.isArray(step)) await person.type(...step);
    else if (step.sees || step.look) {
      if (step.sees) await person.sees(step.sees);
      if (step.look) await inspect(step.look);
    } else await person.tap(step);
  }
};

async function typeBoxCode(person) {
  await person.type('Box code', await person.part('practice-code').innerText());
}

async function askForCode(person) {
  person.contact = `${randomUUID()}@example.com`;
  await person.type('E-mail or phone number', person.contact);
}

const typeCode = person =>
  person.type('6-digit code', person.server.codeFor(person.contact));

/** The code of a second profile, which a relative has made for this senior. */
async function typeInvitation(person) {
  const maker = await signUp(person.server, 'family');
  const profile = {name: 'Mum', timezone: 'Europe/Berlin'};
  const {id} = (await maker.post('/seniors', profile)).body;
  const {body} = await maker.post(`/seniors/${id}/invites`, {role: 'self'});
  await person.type('Invitation code', body.code);
}

async function setClockWrong({context, page, server}) {
  await context.clock.setSystemTime(server.clock.now() + DAY);
  await page.reload();
}

const openLid = no => person => person.openLid(no);
const openAndClose = no => person => person.takeFromBox(no, 0);

const chartDrawn = person => person.part('trend').locator('canvas').waitFor();

// prettier-ignore
export const TOURS = {
  visitor: tour([
    'Send me a code', {sees: 'Please fill this in', look: 'welcome'},
    askForCode, 'Send me a code', {sees: 'Enter your code', look: 'code'},
    typeCode, 'I help a family member', {look: 'role'},
    ['Your name', 'Sue'], 'Start', {sees: 'Who are you helping?', look: 'nobody'},
    'Join with a code', {look: 'join'},
  ]),
  senior: tour([
    'Pill box', {sees: 'Strong signal', look: 'scan'},
    /Practice box PB/, {look: 'boxCode'}, typeBoxCode,
    'Lock all', {sees: 'Open for its dose', look: 'box'},
    'Show the practice box', {look: 'practice'}, 'Back',
    'Load the box', {look: 'confirm'}, 'Refill: unlock', {sees: 'unlocked and lit', look: 'load'},
    'Skip this lid', 'Skip this lid', 'Skip this lid', {sees: 'the last lid', look: 'loaded'}, 'Finish',
    openLid(5), {look: 'lid'}, 'Unlock', {sees: 'It opens for its next dose', look: 'tooEarly'}, 'Cancel', 'Close',
    'Forget this box', {look: 'forget'}, 'Cancel',
    'Show the practice box', openAndClose(3), 'Back', {sees: 'has a question', look: 'banner'}, 'Back',
    {sees: 'No pill came out'}, {sees: 'Carla', look: 'today'}, /^20:00/, {look: 'dose'}, 'Close',
    /things? to do/, {look: 'toDo'}, 'Back',
    /^Tomorrow from/, {look: 'tomorrow'}, 'Back',
    'Away', 'Until another time', {look: 'away'}, /^Until today at 23:59/, 'Refill: unlock', {sees: 'pack 1 pill', look: 'takeAlong'}, 'Back',
    'Medicines', {look: 'medicines'},
    /^Metformin/, {look: 'medicine'}, 'Info', {sees: 'Lowers blood sugar', look: 'info'}, 'Back',
    'Add medicine', /^How often/, {look: 'repeats'}, 'Some days of the week', 'Save medicine', {sees: 'Something above', look: 'editor'},
    /^How often/, 'In steps', ['Name', 'Prednisone'], ['Time', '8'], ['Step 1 amount', '4'], ['Step 1 days', '3'], 'More options', {sees: 'already past', look: 'steps'},
    /^How often/, 'An amount for each weekday', {look: 'week'},
    'Back', {look: 'leave'}, 'Leave without saving',
    /^Metformin/, 'Refill', {look: 'addPills'}, 'Close',
    /^Metformin/, 'Extra dose', 'It was taken earlier', {look: 'extra'}, 'Close',
    'Pause all medicines', {look: 'pause'}, 'Back',
    /^Hydrochlorothiazide/, 'Edit', 'Remove time 2', 'Save medicine', {sees: 'dose is dropped', look: 'dropped'}, 'Cancel', 'Back', 'Leave without saving',
    /^Warfarin/, 'Edit', 'Compartment 3', 'Save medicine', {sees: 'Compartment 3 holds', look: 'occupied'}, 'Cancel',
    'Compartment 4', 'Monday', 'Wednesday', 'Save medicine', {sees: 'When should', look: 'start'}, 'Cancel',
    'Stop this medicine', {look: 'stop'}, 'Cancel', 'Back', 'Leave without saving', 'Back',
    'History', /^Monday/, {look: 'history'}, 'Back',
    /^Appointments/, {look: 'appointments'}, 'Add appointment', {look: 'appointment'}, 'Back', 'Back',
    'Health', chartDrawn, {look: 'readings'}, 'Add reading', {look: 'reading'}, 'Back',
    'Milestones', {look: 'milestones'}, /Walked to the gate/, {look: 'milestone'}, 'Back',
    'Care', {look: 'care'},
    /Berlin/, ['City or postcode', 'springfield'], 'Find', {sees: 'Illinois', look: 'area'}, 'Cancel',
    'Recovery', 'Search', {sees: 'Verified', look: 'results'},
    'View Carla', {look: 'caretaker'}, 'Request booking', {sees: 'already a booking', look: 'review'}, 'Back', 'Back', 'Back',
    'Bookings', {sees: 'Upcoming', look: 'bookings'}, /Accepted/, {sees: 'Contact', look: 'booking'}, 'Back', 'Back',
    'Care circle', {look: 'circle'}, 'Invite a family member', {sees: 'Tell them this code', look: 'invitation'}, 'Close',
    'Remove Tom', {look: 'remove'}, 'Cancel',
    'Join with a code', typeInvitation, 'Next', {sees: 'Are you Mum?', look: 'offer'},
    'Yes, I am Mum', {look: 'keep'}, /^Keep the one from/, {look: 'keepInvited'}, 'Cancel', 'Back', 'Back',
    'Settings', {look: 'settings'}, 'Sign out', {look: 'signOut'}, 'Cancel',
    'Change my name', {look: 'name'}, 'Cancel',
    /Rose’s profile/, {look: 'profile'}, /Tap to change/, ['Country or large city', 'sydney'], {sees: 'Australia', look: 'zones'},
    /Sydney, Australia/, 'Save profile', {sees: 'Move at once', look: 'move'},
  ]),
  family: tour([
    /^Albert/, {sees: 'in Chicago', look: 'emptyToday'},
    'Care', 'Care circle', 'Delete Albert’s profile', {look: 'deleteProfile'}, 'Cancel', 'Back', 'Today',
    /^Rose/, {sees: 'may have missed', look: 'today'},
    'Pill box', {look: 'box'},
    setClockWrong, {sees: 'It is really', look: 'wrongClock'},
  ]),
  caretaker: tour([
    {sees: '1 new request', look: 'home'},
    'Rose’s day', {look: 'day'}, 'Back',
    'Write in the log', chartDrawn, {look: 'log'}, 'Back',
    'Bookings', {sees: 'Waiting for an answer', look: 'bookings'},
    'Settings', 'Delete my account', {look: 'delete'}, 'Cancel',
    'Home', 'Edit profile', 'Next', {sees: 'What you offer', look: 'offer'}, 'Next', {sees: 'Where and when', look: 'reach'},
  ]),
  newCaretaker: tour([{sees: 'Set up your profile', look: 'setup'}]),
};

import {after, before, test} from 'node:test';
import {expect} from 'expect';
import {PROFILE} from '../support/care.js';
import {signUp} from '../support/client.js';
import {startTestServer} from '../support/server.js';

let server;
let rose;
before(async () => {
  server = await startTestServer();
  rose = await signUp(server, 'senior');
});
after(() => server.stop());

async function expectAnswers(expected, ask) {
  const answers = {};
  for (const typed of Object.keys(expected))
    answers[typed] = (await ask(encodeURIComponent(typed))) ?? null;
  expect(answers).toEqual(expected);
}

test('others are answered while the first search loads the list of places', async () => {
  let isFound = false;
  const search = rose.get('/places?q=munich').finally(() => (isFound = true));
  for (let count = 0; count < 10; count++)
    await fetch(`${server.url}/none`, {method: 'HEAD'});
  expect(isFound).toBe(false);
  expect((await search).body.items[0].name).toBe('Munich, Bavaria, Germany');
});

test('a place is found as people write it, and a wrong region finds nothing', () => {
  const newYork = 'New York City, New York, United States';
  const washington = 'Washington, D.C., District of Columbia, United States';
  return expectAnswers(
    {
      'New York, NY': newYork,
      NYC: newYork,
      'Washington DC': washington,
      'washington, d. c.': washington,
      'Toronto, ON': 'Toronto, Ontario, Canada',
      'Sydney NSW 2000': 'Sydney, New South Wales, Australia',
      'Ft. Lauderdale': 'Fort Lauderdale, Florida, United States',
      'Mt Vernon NY': 'Mount Vernon, New York, United States',
      'St Johns, NL': "St. John's, Newfoundland and Labrador, Canada",
      'Boston MA 02108': '02108 Boston, MA, US',
      '12 Main St, Boston, MA 02108-1234': '02108 Boston, MA, US',
      '12 Main St, Boston, MA, U.S.A.': 'Boston, Massachusetts, United States',
      'London SW1A 1AA': 'London, England, United Kingdom',
      '10115 Berlin': 'Berlin, State of Berlin, Germany',
      'Boston TX 02108': null,
      'Toronto, QC': null,
      '...': null,
    },
    async q => (await rose.get(`/places?q=${q}`)).body.items[0]?.name,
  );
});

test('Medicine Info is found from the name on a label', () =>
  expectAnswers(
    {
      'Albuterol inhaler': 'Albuterol',
      'Ventolin HFA 90 mcg': 'Albuterol',
      'Albuterol sulfate HFA 90 mcg/actuation': 'Albuterol',
      'Ventolin 100 micrograms per puff': 'Albuterol',
      'Lantus 100 units/mL': 'Insulin glargine',
      'Lantus SoloStar pen U-100': 'Insulin glargine',
      'Amoxicillin 250 mg/5 mL': 'Amoxicillin',
      'amoxicillin oral suspension 250mg/5ml': 'Amoxicillin',
      'Latanoprost 0.005% eye drops': 'Latanoprost',
      'Exelon patch 9.5 mg/24 hr': 'Rivastigmine',
      'Lipitor® (atorvastatin) 20 mg': 'Atorvastatin',
      'Sertraline HCl 50 mg': 'Sertraline',
      'Vitamin D3 25 mcg (1000 IU)': 'Cholecalciferol',
      'Amoxicillin 400 mg/57 mg/5 mL': null,
    },
    async name => (await rose.get(`/medicine-info?name=${name}`)).body.name,
  ));

test('a swapped blood pressure and an unknown currency are refused', async () => {
  const pressure = {type: 'bp', value1: 80, value2: 120};
  expect(await rose.post(`${rose.home}/readings`, pressure)).toMatchObject({
    status: 400,
    body: {error: {message: expect.stringMatching(/swapped/)}},
  });
  const carla = await signUp(server, 'caretaker');
  await expectAnswers(
    {ABC: 400, DEM: 400, chf: 200},
    async currency =>
      (await carla.put('/caretakers/me', {...PROFILE, currency})).status,
  );
});

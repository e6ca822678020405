import {findZones} from '../../src/utils/zones';

test.each([
  [' SYDNEY', 'Australia/Sydney'],
  ['london', 'Europe/London'],
  ['são paulo', 'America/Sao_Paulo'],
  ['houston', 'America/Chicago'],
])('the first zone for "%s" is %s', (typed, zone) => {
  expect(findZones(typed)[0].zone).toBe(zone);
});

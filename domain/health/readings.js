const same = {from: value => value, to: value => value};
const scaled = factor => ({
  from: value => value * factor,
  to: value => value / factor,
});

/**
 * Each type's values, in its first unit. `range` is what is accepted. Outside
 * `usual`, a reading is called high or low, which is not a medical alert.
 */
export const READING_TYPES = {
  bp: {
    units: {mmHg: same},
    values: [
      {name: 'systolic', range: [60, 260], usual: [90, 139]},
      {name: 'diastolic', range: [30, 160], usual: [60, 89]},
    ],
  },
  pulse: {units: {bpm: same}, values: [{range: [30, 220], usual: [60, 100]}]},
  glucose: {
    units: {'mg/dL': same, 'mmol/L': scaled(18.016)},
    values: [{range: [20, 600], usual: [70, 180]}],
  },
  temp: {
    units: {
      '°C': same,
      '°F': {from: f => (f - 32) / 1.8, to: c => c * 1.8 + 32},
    },
    values: [{range: [34, 43], usual: [35, 37.9]}],
  },
  weight: {
    units: {kg: same, lb: scaled(0.45359237)},
    values: [{range: [20, 300]}],
  },
  spo2: {units: {'%': same}, values: [{range: [50, 100], usual: [95, 100]}]},
};

export const unitsOf = type => Object.keys(READING_TYPES[type].units);

export const rounded = (value, decimals) => Number(value.toFixed(decimals));

/** A stored reading's values in a unit; by default the one it was typed in. */
export function valuesIn({type, value1, value2, shownUnit}, unit = shownUnit) {
  const {units} = READING_TYPES[type];
  // The second decimal of a converted value is not what anyone typed.
  const decimals = unit === shownUnit && units[unit] === same ? 2 : 1;
  return [value1, value2]
    .filter(value => value !== null)
    .map(value => rounded(units[unit].to(value), decimals));
}

/** "high", "low" or null. */
export function flagOf({type, value1, value2}) {
  const limits = READING_TYPES[type].values.map(({usual = []}) => usual);
  const values = [value1, value2];
  if (limits.some(([, most], index) => values[index] > most)) return 'high';
  return limits.some(([least], index) => values[index] < least) ? 'low' : null;
}

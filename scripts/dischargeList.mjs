import {dateOfDay, dayOfDate} from '../domain/time.js';

/** The sample household's 13 medicines, as the API takes them, starting on `date`. */
export function dischargeList(date) {
  const after = days => dateOfDay(dayOfDate(date) + days);
  const at = (times, schedule) => ({times, startDate: date, ...schedule});
  const pills = (
    name,
    strength,
    stock,
    compartment,
    schedules,
    instructions,
  ) => ({
    ...{name, strength, stock, compartment, schedules, instructions},
    refillAt: 2,
  });
  return [
    pills('Levothyroxine', '75 mcg', 56, 1, [at(['06:30'])], 'Before food'),
    pills(
      'Metformin',
      '500 mg',
      120,
      2,
      [at(['08:00'], {amount: 2}), at(['18:00'])],
      'With meals',
    ),
    pills('Metoprolol', '25 mg', 42, 3, [
      at(['08:00', '18:00'], {amount: 0.5}),
    ]),
    pills('Lisinopril', '10 mg', 56, 4, [at(['08:00'])]),
    pills('Atorvastatin', '40 mg', 56, 5, [at(['21:00'])]),
    pills('Warfarin', '2.5 mg', 60, 6, [
      at(['18:00'], {amount: 2, days: [1, 3, 5]}),
      at(['18:00'], {days: [0, 2, 4, 6]}),
    ]),
    pills(
      'Alendronate',
      '70 mg',
      8,
      7,
      [at(['06:30'], {days: [0]})],
      'Stay upright',
    ),
    pills('Furosemide', '40 mg', 28, null, [at(['08:00'], {everyDays: 2})]),
    pills(
      'Prednisone',
      '10 mg',
      30,
      null,
      [4, 3, 2, 1].map((amount, step) =>
        at(['08:00'], {
          amount,
          startDate: after(3 * step),
          endDate: after(3 * step + 2),
        }),
      ),
    ),
    {
      name: 'Paracetamol',
      strength: '500 mg',
      stock: 24,
      asNeeded: {gapHours: 4, mostPerDay: 6},
    },
    {name: 'Latanoprost', unit: 'drop', schedules: [at(['21:00'])]},
    {
      name: 'Insulin glargine',
      strength: '100 units/mL',
      unit: 'unit',
      schedules: [at(['21:00'], {amount: 12})],
    },
    {
      name: 'Vitamin B12',
      form: 'injection',
      unit: 'dose',
      schedules: [at(['10:00'], {everyMonths: 1})],
    },
  ];
}

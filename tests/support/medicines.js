/** A medicine for the API, with a single schedule's fields given among its own. */
export function medicineWith(given) {
  const {times = ['08:00'], days, everyDays, everyMonths, ...rest} = given;
  const {startDate, endDate, ...fields} = rest;
  const schedule = {times, days, everyDays, everyMonths, startDate, endDate};
  const isSingle = !fields.schedules && !fields.asNeeded;
  return {name: 'Aspirin', stock: 30, ...(isSingle && {schedule}), ...fields};
}

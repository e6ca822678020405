/** The other medicine whose pills may still lie in a compartment. */
export function formerOccupant(household, no, medicineId) {
  const leftAt = ({prescriptions}) => {
    const last = prescriptions.findLastIndex(
      ({compartment}) => compartment === no,
    );
    return last < 0 ? 0 : (prescriptions[last + 1]?.fromAt ?? Number.MAX_VALUE);
  };
  const [latest] = Object.values(household.medicines)
    .filter(leftAt)
    .sort((a, b) => leftAt(b) - leftAt(a));
  return latest?.id === medicineId ? undefined : latest;
}

/** The compartment that a stopped medicine had, if nothing has used it since. */
export function formerCompartment(household, {id, prescriptions}) {
  const no = prescriptions.findLast(({active}) => active)?.compartment;
  return no && !formerOccupant(household, no, id) ? no : null;
}

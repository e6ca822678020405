// Turns what format 1 stored into format 2, on the phone and on the server. It is
// part of a migration, so it imports nothing that could change under it.

const EVERY_RECORD = {
  profile: profile => ({...profile, version: {}}),
  appointments: appointment => ({...appointment, version: {}}),
  moves: ({pills, ...move}) => ({...move, amount: pills}),
  box: box => ({
    ...box,
    ...{
      counts: false,
      keepsLimits: false,
      phones: {},
      resetAt: null,
      isBlank: false,
    },
    announced: {battery: null, contact: null, resetAt: null},
    compartments: box.compartments.map(toCompartment),
  }),
};

function toCompartment({refill, change, ...compartment}) {
  const {told, ...kept} = change ?? {};
  const {rev = 0, ...span} = refill ?? {};
  return {
    ...compartment,
    change: change && {...kept, isAnnounced: told},
    handling: {spans: refill ? [{...span, purpose: 'fill'}] : [], rev},
    ...{move: null, emptiedAt: null, isLossAnnounced: false},
  };
}

const VERDICTS = {refill: 'handling', ignored: 'history'};

const medicineIdOf = doseId => doseId.replace(/_[\d-]{10}_\d{4}$/, '');

function toOpening({told, ...opening}, medicines) {
  const {verdict, no, at, doseId} = opening;
  if (verdict === 'gap') return {...opening, verdict: 'unheard'};
  const held = Object.values(medicines).find(
    one => labelWhenDue(one, at).compartment === no,
  );
  return {
    ...opening,
    verdict: VERDICTS[verdict] ?? verdict,
    medicineId: doseId ? medicineIdOf(doseId) : (held?.id ?? null),
    dueNo: opening.dueNo ?? null,
    ...{out: null, isOpen: false, mark: null, wasForced: false},
    wasReleasedForHandling: verdict === 'refill',
    ...(told && {isAnnounced: true}),
  };
}

const TERMS_OF_PART = {
  dosing: ['times', 'days', 'startDate', 'endDate', 'pillsPerDose'],
  active: ['active'],
  compartment: ['compartment'],
};

/** So that an older edit, still queued on a phone, cannot replace a newer one. */
const versionOf = ({terms}) =>
  Object.fromEntries(
    Object.entries(TERMS_OF_PART).flatMap(([part, keys]) => {
      const last = terms.findLast(
        (one, index) =>
          index > 0 &&
          keys.some(key => `${one[key]}` !== `${terms[index - 1][key]}`),
      );
      const at = last?.fromAt;
      return last ? [[part, {id: `terms-${at}`, at, by: null}]] : [];
    }),
  );

function toMedicine(medicine, doses) {
  const {id, rxcui, form, stock, refillAt, countedAt, name, strength} =
    medicine;
  return {
    ...{id, rxcui, form, stock, refillAt, countedAt},
    spare: null,
    recordedDoses: doses.filter(dose => dose.medicineId === id && dose.report)
      .length,
    keptWith: [],
    version: versionOf(medicine),
    prescriptions: medicine.terms.map(terms => {
      const {times, days, startDate, endDate, pillsPerDose: amount} = terms;
      const {fromAt, zone, active, compartment, firstDoseAt} = terms;
      return {
        ...{name, strength, fromAt, zone, active, compartment, firstDoseAt},
        unit: 'pill',
        instructions: '',
        schedules: [{times, amount, days, startDate, endDate}],
        asNeeded: null,
        knownAt: fromAt,
        isPlanned: false,
      };
    }),
  };
}

function labelWhenDue({name, strength, terms}, dueAt) {
  const {pillsPerDose, compartment} =
    terms.findLast(({fromAt}) => fromAt <= dueAt) ?? terms[0];
  return {name, strength, amount: pillsPerDose, unit: 'pill', compartment};
}

function toDose({told, report, deduction, ...dose}, medicine) {
  const {pills, strength, ...kept} = report ?? {};
  return {
    ...dose,
    ...labelWhenDue(medicine, dose.dueAt),
    scheduleId: dose.medicineId,
    instructions: '',
    ...(report && {amount: pills, strength, report: kept}),
    ...(deduction && {
      deduction: {amount: deduction.pills, countedAt: deduction.countedAt},
    }),
    ...(told && {alertedIds: told}),
  };
}

function toNotice(notice, medicines) {
  if (notice.kind === 'refill') {
    return {...notice, unit: 'pill', no: null, spare: null, need: 'refill'};
  }
  if (!notice.doses) return notice;
  const doses = notice.doses.map(dose => {
    const medicine = medicines[medicineIdOf(dose.doseId)];
    const {strength, amount, unit} = labelWhenDue(medicine, dose.dueAt);
    return {actedAt: null, ...dose, strength, amount, unit};
  });
  return {...notice, doses};
}

/** One household's records, each {kind, id, data}. Those that change are returned. */
export function recordsFromFormat1(records) {
  const all = kind =>
    records.filter(record => record.kind === kind).map(({data}) => data);
  const medicines = Object.fromEntries(
    all('medicines').map(one => [one.id, one]),
  );
  const doses = all('doses');
  const upgrades = {
    ...EVERY_RECORD,
    medicines: medicine => toMedicine(medicine, doses),
    doses: dose => toDose(dose, medicines[dose.medicineId]),
    openings: opening => toOpening(opening, medicines),
    notices: notice => toNotice(notice, medicines),
  };
  return records
    .filter(({kind}) => kind in upgrades)
    .map(({kind, id, data}) => ({kind, id, data: upgrades[kind](data)}));
}

const WRITES = {
  addMedicine: write => ({
    ...write,
    medicine: {...write.medicine, unit: 'pill', instructions: '', spare: null},
  }),
  moveStock: ({pills, ...write}) => ({...write, amount: pills}),
  pairBox: write => ({...write, counts: false, keepsLimits: false}),
  startRefill: ({no, ...write}) => ({
    ...write,
    type: 'startHandling',
    lids: [no],
    purpose: 'fill',
  }),
  finishRefill: ({no, pills, medicineId, ...write}) =>
    pills === undefined
      ? {...write, type: 'endHandling', lids: [no]}
      : {...write, type: 'countLid', no, medicineId, amount: pills},
  // Format 1 let anyone answer.
  answerOpening: write => ({...write, isAtBox: true}),
};

export const writeFromFormat1 = write => WRITES[write.type]?.(write) ?? write;

import {folded, plain} from '../../domain/input/fields.js';
import {MEDICINES} from './medicines.js';

const byName = new Map(
  MEDICINES.flatMap(entry =>
    [entry.name, ...entry.also].map(name => [folded(name), entry]),
  ),
);
const byCode = new Map(
  MEDICINES.flatMap(entry => entry.codes.map(code => [String(code), entry])),
);

// Two strengths, as in "20/12.5 mg", or two names joined, mean two ingredients.
const COMBINATION =
  /[+&]|\d ?[a-zµ]* ?[/-] ?\d|[a-z]{4} ?\/|\b(and|with|plus|hctz?)\b/i;
const UNIT = 'mg|mcg|μg|ug|g|iu|meq|units?|u|(?:micro|milli)grams?';
// What a strength is per, as in "250 mg/5 mL" or "90 mcg per puff".
const PER = new RegExp(
  `(\\d ?(?:${UNIT})) ?(?:/|per\\b) ?(?:[\\d.,]+ ?)?` +
    '(?:ml|h|hrs?|hours?|day|doses?|puffs?|act|actuation|inh|inhalation)\\b',
  'gi',
);
const STRENGTH = new RegExp(` ?(\\d+) ?(${UNIT})$`);
const BARE_NUMBER = / (\d+)$/;

const ending = words => new RegExp(` (${words})$`);
const FORM = ending(
  'tablets?|tabs?|capsules?|caps?|caplets?|softgels?|pills?|chewable|oral|' +
    'liquid|solution|soln|suspension|susp|syrup|(extended|delayed) release|' +
    'er|xr|xl|sr|cr|dr|ec|odt|hcl|hydrochloride',
);
// In another form a brand can be another drug: Zyrtec eye drops are ketotifen.
// So these count only for the medicines whose text is about that form.
const INHALED = ending(
  'inhalers?|inhalation|aerosol|nebuli[sz]er|hfa|evohaler|respiclick|respimat|handihaler|sulfate|sulphate|bromide',
);
const INJECTED = ending('injection|inj|pens?|vials?|solostar|insulin|u ?100');
const PATCH = ending('patch(es)?|transdermal');
const OWN_FORMS = {
  Albuterol: INHALED,
  Tiotropium: INHALED,
  'Insulin glargine': INJECTED,
  Methotrexate: INJECTED,
  Latanoprost: ending('eye ?drops?|drops?|ophthalmic|\\d+ percent'),
  Cholecalciferol: ending('drops?'),
  Nitroglycerin: ending('patch(es)?|transdermal|spray|sublingual|sl'),
  Clonidine: PATCH,
  Oxybutynin: PATCH,
  Rivastigmine: PATCH,
};

/** Takes forms and strengths off the end of a name, until it is a known one. */
function stemOf(typed, ownForm = FORM) {
  const strengths = new Map();
  let name = typed;
  for (let before; name !== before && !byName.has(name);) {
    before = name;
    name = name.replace(ownForm, '').replace(FORM, '');
    if (name !== before) continue;
    const [, number, unit] = STRENGTH.exec(name) ?? [];
    // "20 mg 12.5 mg" is two ingredients, and "25 mcg (1000 IU)" is one.
    if ((strengths.get(unit) ?? number) !== number) return '';
    strengths.set(unit, number);
    name = name.replace(STRENGTH, '');
  }
  return name;
}

function entryOf(name) {
  if (byName.has(name)) return byName.get(name);
  const [, number] = BARE_NUMBER.exec(name) ?? [];
  const stem = name.replace(BARE_NUMBER, '');
  const entry = byName.get(stem);
  // After a brand, a small number can name another product: Tylenol 3 has codeine.
  const isStrength = number > 4 || stem === folded(entry?.name ?? '');
  return isStrength ? entry : undefined;
}

function findByName(typed) {
  const name = folded(
    typed.replace(/(\d)[.,](\d)/g, '$1$2').replaceAll('%', ' percent '),
  );
  const inOwnForm = ([medicine, form]) => {
    const entry = entryOf(stemOf(name, form));
    return entry?.name === medicine ? entry : [];
  };
  return (
    entryOf(stemOf(name)) ?? Object.entries(OWN_FORMS).flatMap(inOwnForm)[0]
  );
}

/** "Lipitor (atorvastatin)" is one medicine only if both names are. */
function findByNames(typed) {
  const [bracket, other] = /\((\D+)\)/.exec(typed) ?? [];
  const whole = findByName(typed);
  if (whole || !bracket) return whole;
  const entry = findByName(typed.replace(bracket, ' '));
  return entry === findByName(other) ? entry : undefined;
}

const mentionsAnother = (typed, entry) =>
  [...byName].some(
    ([name, other]) =>
      other !== entry && ` ${folded(typed)} `.includes(` ${name} `),
  );

/** An exact match only: the wrong medicine's text is worse than none. */
export function findMedicineInfo({name: typed, rxcui}) {
  const name = plain(typed?.replace(/[®™]/g, ' ')).replace(PER, '$1');
  if (COMBINATION.test(name)) return null;
  const entry = byCode.get(rxcui) ?? findByNames(name);
  if (!entry || mentionsAnother(name, entry)) return null;
  return {
    name: entry.name,
    rxcui: String(entry.codes[0]),
    summary: entry.summary,
  };
}

import {folded} from '../../domain/input/fields.js';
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
const FORM = / (tablets?|tabs?|capsules?|caps?|pills?|er|xr|xl|sr|cr|dr|ec)$/;
const STRENGTH = / ?\d+ ?(mg|mcg|μg|ug|g|iu|meq|units?)$/;
const BARE_NUMBER = / (\d+)$/;

function findByName(typed) {
  let name = folded(typed.replace(/(\d)[.,](\d)/g, '$1$2'));
  for (let before; name !== before && !byName.has(name);) {
    before = name;
    name = name.replace(FORM, '').replace(STRENGTH, '');
  }
  if (byName.has(name)) return byName.get(name);
  const [, number] = BARE_NUMBER.exec(name) ?? [];
  const stem = name.replace(BARE_NUMBER, '');
  const entry = byName.get(stem);
  // After a brand, a small number can name another product: Tylenol 3 has codeine.
  const isStrength = number > 4 || stem === folded(entry?.name ?? '');
  return isStrength ? entry : undefined;
}

const mentionsAnother = (typed, entry) =>
  [...byName].some(
    ([name, other]) =>
      other !== entry && ` ${folded(typed)} `.includes(` ${name} `),
  );

/** An exact match only: the wrong medicine's text is worse than none. */
export function findMedicineInfo({name = '', rxcui}) {
  if (COMBINATION.test(name)) return null;
  const entry = byCode.get(rxcui) ?? findByName(name);
  if (!entry || mentionsAnother(name, entry)) return null;
  return {
    name: entry.name,
    rxcui: String(entry.codes[0]),
    summary: entry.summary,
  };
}

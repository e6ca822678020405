import {HOUR} from './calendar.js';
import {dosesOf} from './story.js';

const EVERY_DOSE = ['reminder', 'record', 'family'];
const BOXED = ['ringing', 'release'];

/** Which checks each dose has had. Each has just one outcome that passes. */
export class Coverage {
  #checked = new Set();

  note(aspect, {id}, {key}) {
    this.#checked.add(`${aspect} ${id} ${key}`);
  }

  /** Counts the doses whose window closed by `until`, and those that had each check. */
  figures(story, until) {
    const figures = {doses: 0, checked: 0, boxed: 0, rang: 0};
    for (const medicine of Object.values(story.medicines)) {
      for (const {key, due} of dosesOf(medicine)) {
        if (due + 4 * HOUR > until) break;
        const had = aspect =>
          this.#checked.has(`${aspect} ${medicine.id} ${key}`);
        const isBoxed = Boolean(
          medicine.places.findLast(({at}) => at <= due)?.lid,
        );
        figures.doses += 1;
        figures.checked += [...EVERY_DOSE, ...(isBoxed ? BOXED : [])].every(
          had,
        );
        figures.boxed += isBoxed;
        figures.rang += isBoxed && had('rang');
      }
    }
    return figures;
  }
}

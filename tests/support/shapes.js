import {EMPTY_HOUSEHOLD, changesBetween} from '../../domain/household.js';
import {RECORDS} from '../../domain/records/index.js';

/** How the records that changed since `before` depart from their definitions. */
export const shapeFaults = (household, before = EMPTY_HOUSEHOLD) =>
  changesBetween(before, household)
    .filter(({data}) => data)
    .flatMap(({kind, id, data}) =>
      (RECORDS[kind].safeParse(data).error?.issues ?? []).map(
        ({path, message}) => `${kind} ${id} ${path.join('.')}: ${message}`,
      ),
    );

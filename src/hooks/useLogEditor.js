import {useState} from 'react';
import {wallMoment} from '../../domain/input/fields';
import {toWall} from '../../domain/time';
import {changedFields} from '../../domain/versions';
import {useRuntime} from '../context/RuntimeProvider';
import {useSenior} from '../context/SeniorProvider';
import {useEditedVersion} from './useEditedVersion';
import {useEntry} from './useEntry';

/** The form of a reading, milestone or appointment, new or `stored`. One that
 * several people may change `edits` by sending only what changed, and its version.
 */
export function useLogEditor({
  stored,
  schemaWith,
  blank,
  saves: [type, key],
  edits,
  removes,
}) {
  const {newId, now} = useRuntime();
  const {copy, zone} = useSenior();
  const [entryId] = useState(stored?.id ?? newId);
  const [openedAt] = useState(stored?.at ?? now);
  const [isSaved, setSaved] = useState(false);
  const write = (...parts) => copy.write(...parts).then(() => setSaved(true));
  const opened = {at: toWall(openedAt, zone), ...blank};
  // An untouched time keeps its instant, which a clock change could make ambiguous.
  const isUntouched = at =>
    `${Object.values(toWall(at, zone))}` === `${Object.values(opened.at)}`;
  const edited = useEditedVersion(
    () => copy.household[edits?.kind]?.[entryId]?.version,
  );
  const entry = useEntry(schemaWith(wallMoment(zone)), opened, typed => {
    const values = {...typed, at: isUntouched(typed.at) ? openedAt : typed.at};
    if (!stored || !edits) return write(type, {entryId, [key]: values});
    const changes = changedFields(stored, values);
    return edited.save(version =>
      write(edits.type, {entryId, changes, version}),
    );
  });
  const remove = () =>
    entry.attempt(() => write(removes.type, {entryId, kind: removes.kind}));
  return {
    entry,
    form: entry.form,
    isSaved,
    edited,
    leave: () => setSaved(true),
    remove: stored && remove,
  };
}

import {useState} from 'react';
import {wallMoment} from '../../domain/input/fields';
import {Refusal} from '../../domain/refusal';
import {toWall} from '../../domain/time';
import {changedFields} from '../../domain/versions';
import {useRuntime} from '../context/RuntimeProvider';
import {useSenior} from '../context/SeniorProvider';
import {useEditedVersion} from './useEditedVersion';
import {useEntry} from './useEntry';

/**
 * The form of a reading, milestone or appointment, new or `stored`, of a `kind` of
 * record. One that several people may change `edits` by sending only what changed,
 * and its version. `untouched` gives stored values that the form shows rounded.
 */
export function useLogEditor({
  kind,
  stored,
  schemaWith,
  blank,
  saves: [type, key],
  edits,
  removes,
  untouched,
}) {
  const {newId, now} = useRuntime();
  const {copy, zone} = useSenior();
  const [entryId] = useState(stored?.id ?? newId);
  const [openedAt] = useState(stored?.at ?? now);
  const onPhone = () => copy.household[kind][entryId];
  const [wasOnPhone] = useState(() => Boolean(onPhone()));
  const [isSaved, setSaved] = useState(false);
  const write = (...parts) => copy.write(...parts).then(() => setSaved(true));
  const opened = {at: toWall(openedAt, zone), ...blank};
  // An untouched time keeps its instant, which a clock change could make ambiguous.
  const isUntouched = at =>
    `${Object.values(toWall(at, zone))}` === `${Object.values(opened.at)}`;
  const edited = useEditedVersion(() => onPhone()?.version);
  const entry = useEntry(schemaWith(wallMoment(zone)), opened, typed => {
    if (wasOnPhone && !onPhone()) throw new Refusal('deletedMeanwhile');
    const values = {
      ...typed,
      ...untouched?.(),
      at: isUntouched(typed.at) ? openedAt : typed.at,
    };
    if (!stored || !edits) return write(type, {entryId, [key]: values});
    const changes = changedFields(stored, values);
    return edited.save(version => write(edits, {entryId, changes, version}));
  });
  const remove = () => entry.attempt(() => write(removes, {entryId, kind}));
  return {
    entry,
    form: entry.form,
    isSaved,
    edited,
    leave: () => setSaved(true),
    remove: stored && remove,
  };
}

import {useState} from 'react';
import {wallMoment} from '../../domain/input/fields';
import {toWall} from '../../domain/time';
import {useRuntime} from '../context/RuntimeProvider';
import {useSenior} from '../context/SeniorProvider';
import {useEntry} from './useEntry';

/** The form of a reading, milestone or appointment, new or `stored`. */
export function useLogEditor({
  stored,
  schemaWith,
  blank,
  saves: [type, key],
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
  const entry = useEntry(schemaWith(wallMoment(zone)), opened, values =>
    write(type, {
      entryId,
      [key]: {...values, at: isUntouched(values.at) ? openedAt : values.at},
    }),
  );
  const remove = () =>
    entry.attempt(() => write(removes.type, {entryId, kind: removes.kind}));
  return {entry, form: entry.form, isSaved, remove: stored && remove};
}

import {useRef, useState} from 'react';

/**
 * Remembers the version that a form was opened with. `save(write)` passes it to
 * `write`. If someone else got there first, `conflict` says what each has, and
 * `overrule` lets the next save replace what they did.
 */
export function useEditedVersion(presentVersion) {
  const [first] = useState(presentVersion);
  const overruled = useRef(null);
  const [conflict, setConflict] = useState(null);
  return {
    conflict,
    close: () => setConflict(null),
    overrule() {
      overruled.current = conflict.version;
      setConflict(null);
    },
    async save(write) {
      try {
        await write(overruled.current ?? first);
      } catch (error) {
        if (error.code !== 'staleEdit') throw error;
        setConflict({text: error.message, version: presentVersion()});
      }
    },
  };
}

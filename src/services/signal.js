/** A value that screens and services can watch. */
export function createSignal(initial) {
  let value = initial;
  const listeners = new Set();
  return {
    get: () => value,
    /** Merges changes into the value, and tells listeners if any is new. */
    update(changes) {
      const keys = Object.keys(changes);
      if (keys.every(key => changes[key] === value[key])) return;
      value = {...value, ...changes};
      [...listeners].forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

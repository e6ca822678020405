/** A clock that tests move. With `isRunning`, real time passes on it too. */
export function createClock(start, {isRunning = false} = {}) {
  const drift = () => (isRunning ? Date.now() : 0);
  let base = new Date(start).getTime() - drift();
  return {
    now: () => base + drift(),
    set: at => void (base = new Date(at).getTime() - drift()),
    advance: length => void (base += length),
  };
}

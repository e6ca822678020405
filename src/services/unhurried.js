import {AppState} from 'react-native';

/**
 * Makes work wait until the screen has answered a tap. Timers stop in the
 * background, so there, and on the way there, it is done at once.
 */
export function createUnhurried(delay) {
  const waiting = new Set();
  let timer;

  function flush() {
    clearTimeout(timer);
    const works = [...waiting];
    waiting.clear();
    works.forEach(work => work());
  }

  AppState.addEventListener('change', flush);
  return work => {
    if (waiting.size === 0) timer = setTimeout(flush, delay);
    waiting.add(work);
    if (AppState.currentState !== 'active') flush();
  };
}

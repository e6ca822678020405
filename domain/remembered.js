const MOST_KEPT = 1000;

/** Caches a slow function that is asked about the same few values again and again. */
export function remembered(compute) {
  const results = new Map();
  return (key, ...rest) => {
    if (!results.has(key)) {
      if (results.size >= MOST_KEPT) results.clear();
      results.set(key, compute(key, ...rest));
    }
    return results.get(key);
  };
}

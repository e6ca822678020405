import {Suspense, lazy} from 'react';

const TrendLines = lazy(async () => require('./TrendLines'));

/** Skia is loaded only when a chart is shown, which keeps the app's start quick. */
export default function LazyTrendLines(props) {
  return (
    <Suspense>
      <TrendLines {...props} />
    </Suspense>
  );
}

import {Asset} from 'expo-asset';
import {Suspense, lazy} from 'react';

async function load() {
  const {LoadSkiaWeb} =
    await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  const wasm = Asset.fromModule(
    require('canvaskit-wasm/bin/full/canvaskit.wasm'),
  );
  await LoadSkiaWeb({locateFile: () => wasm.uri});
  return import('./TrendLines');
}

// Offline, the chart cannot be fetched. The summary under it says the same.
const TrendLines = lazy(() => load().catch(() => ({default: () => null})));

export default function LazyTrendLines(props) {
  return (
    <Suspense>
      <TrendLines {...props} />
    </Suspense>
  );
}

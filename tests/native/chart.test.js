import {act, fireEvent, render, screen} from '@testing-library/react-native';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import 'react-native-gesture-handler/jestSetup';
import LazyTrendLines from '../../src/components/health/LazyTrendLines';
import {colorsFor} from '../../src/theme/colors';

// Skia's own stand-in: real paths, made by its WebAssembly build.
require('@shopify/react-native-skia/jestSetup');

test('the chart loads on a phone, and draws a higher reading higher', async () => {
  // Expo's own decoder knows only UTF-8.
  global.TextDecoder = require('node:util').TextDecoder;
  global.CanvasKit = await CanvasKitInit();
  jest.useFakeTimers();
  render(
    <LazyTrendLines
      points={[
        {at: 1, first: 100},
        {at: 2, first: 150},
      ]}
      series={['first']}
      range={[100, 200]}
      inset={0}
      colors={colorsFor({})}
    />,
  );
  const find = prop => screen.root.findAll(({props}) => props[prop]);
  await act(() => jest.runOnlyPendingTimersAsync());
  const layout = {width: 300, height: 200};
  fireEvent(find('onLayout')[0], 'layout', {nativeEvent: {layout}});
  const line = find('path').find(({props}) => props.strokeWidth === 3);
  const [first, second] = [0, 1].map(index => line.props.path.getPoint(index));
  expect(first.y - second.y).toBeCloseTo(100, -1);
});

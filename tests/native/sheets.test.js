import {act, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Modal, Platform} from 'react-native';
import {words} from '../../domain/wording/say';
import DatePicker from '../../src/components/form/DatePicker';
import Button from '../../src/components/ui/Button';
import Sheet from '../../src/components/ui/Sheet';
import {useShowProblem} from '../../src/context/ProblemProvider';
import {Providers as wrapper, pass, tap} from './screens';

// Here the picker's own JavaScript runs, over one fake for each of its native dialogs.
const mockDialog = {open: jest.fn(), dismiss: async () => {}};
jest.unmock('@react-native-community/datetimepicker');
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const real = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const dialog = {
    open: (...parts) => mockDialog.open(...parts),
    dismiss: () => mockDialog.dismiss(),
  };
  return {
    ...real,
    getEnforcing: name =>
      /^RNC\w+Picker$/.test(name) ? dialog : real.getEnforcing(name),
  };
});

beforeEach(() => jest.useFakeTimers());

test('a sheet rises above the keyboard', async () => {
  render(<Sheet title="Count" onClose={() => {}} />, {wrapper});
  const frame = screen.getByTestId('sheet');
  await act(async () => {
    const layout = {x: 0, y: 0, width: 390, height: 844};
    frame.props.onLayout({persist: () => {}, nativeEvent: {layout}});
    DeviceEventEmitter.emit(
      Platform.select({ios: 'keyboardWillShow', android: 'keyboardDidShow'}),
      {endCoordinates: {screenX: 0, screenY: 544, width: 390, height: 300}},
    );
  });
  expect(frame).toHaveStyle({paddingBottom: 300});
});

test('a problem is shown from within an open sheet, as iOS needs, and outlasts it', async () => {
  function Fails() {
    const showProblem = useShowProblem();
    return <Button label="Save" onPress={() => showProblem(new Error())} />;
  }
  const title = words.t('problem.title');
  function sheetsAround(text) {
    let count = 0;
    for (let node = screen.getByText(text); node; node = node.parent)
      if (node.type === Modal) count += 1;
    return count;
  }
  render(
    <Sheet title="Round" onClose={() => {}}>
      <Fails />
    </Sheet>,
    {wrapper},
  );
  await tap('Save');
  expect(sheetsAround(title)).toBe(2);
  screen.rerender(<Fails />);
  expect(sheetsAround(title)).toBe(1);
  await tap('Close');
  expect(screen.queryByText(title)).toBeNull();
});

if (Platform.OS === 'android') {
  test.each(['2027-02-01', undefined])(
    'the date dialog for %s is left alone while the form is redrawn',
    async date => {
      let choose;
      mockDialog.open
        .mockReset()
        .mockReturnValue(new Promise(resolve => (choose = resolve)));
      const onPick = jest.fn();
      const picker = () => (
        <DatePicker label="Day" date={date} onPick={day => onPick(day)} />
      );
      render(picker(), {wrapper});
      await tap('Choose on a calendar');
      await pass(15_000);
      screen.rerender(picker());
      expect(mockDialog.open).toHaveBeenCalledTimes(1);
      const timestamp = new Date(2027, 1, 20).getTime();
      await act(async () =>
        choose({action: 'dateSetAction', timestamp, utcOffset: 0}),
      );
      expect(onPick.mock.calls).toEqual([['2027-02-20']]);
    },
  );
}

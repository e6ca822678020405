import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import Button from '../../src/components/ui/Button';
import SecondTapCover from '../../src/components/ui/SecondTapCover';
import {Providers as wrapper, pass} from './screens';

function Leaving() {
  const [isThere, setThere] = useState(true);
  return (
    <>
      {isThere && <Button label="Save" onPress={() => setThere(false)} />}
      <SecondTapCover />
    </>
  );
}

const cover = () => screen.queryByTestId('second-tap-cover');

beforeEach(() => jest.useFakeTimers());

test('the spot that a tapped button has left is covered, for a moment', async () => {
  render(<Leaving />, {wrapper});
  fireEvent.press(screen.getByText('Save'), {
    nativeEvent: {pageX: 120, pageY: 400},
  });
  await pass(500);
  expect(cover()).toHaveStyle({left: 120, top: 400});
  await pass(200);
  expect(cover()).toBeNull();
});

test('a press by a screen reader covers nothing', async () => {
  render(<Leaving />, {wrapper});
  fireEvent.press(screen.getByText('Save'), {nativeEvent: {}});
  await pass(100);
  expect(screen.queryByText('Save')).toBeNull();
  expect(cover()).toBeNull();
});

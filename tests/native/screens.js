import {act, fireEvent, screen} from '@testing-library/react-native';

import {LookProvider} from '../../src/context/LookProvider';
import {ProblemProvider} from '../../src/context/ProblemProvider';
import {RuntimeProvider} from '../../src/context/RuntimeProvider';
import {WordsProvider} from '../../src/context/WordsProvider';
import {createSignal} from '../../src/services/signal';
import '../../src/text';

const runtime = {
  phone: {account: {state: createSignal({user: null})}},
  device: createSignal({isDark: false}),
};

/** What a part of a screen needs around it. */
export const Providers = ({children}) => (
  <WordsProvider>
    <RuntimeProvider value={runtime}>
      <LookProvider>
        <ProblemProvider>{children}</ProblemProvider>
      </LookProvider>
    </RuntimeProvider>
  </WordsProvider>
);

export const pass = length => act(() => jest.advanceTimersByTimeAsync(length));

export async function tap(label) {
  await pass(1000);
  fireEvent.press(screen.getAllByText(label).at(-1));
  await pass(1000);
}

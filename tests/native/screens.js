import {act, fireEvent, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {words} from '../../domain/wording/say';
import {LookProvider} from '../../src/context/LookProvider';
import {ProblemProvider} from '../../src/context/ProblemProvider';
import {RuntimeProvider} from '../../src/context/RuntimeProvider';
import {createSignal} from '../../src/services/signal';
import '../../src/text';

const runtime = {
  phone: {account: {state: createSignal({user: null})}},
  device: createSignal({isDark: false}),
};

/** What a part of a screen needs around it. */
export const Providers = ({children}) => (
  <I18nextProvider i18n={words}>
    <RuntimeProvider value={runtime}>
      <LookProvider>
        <ProblemProvider>{children}</ProblemProvider>
      </LookProvider>
    </RuntimeProvider>
  </I18nextProvider>
);

export const pass = length => act(() => jest.advanceTimersByTimeAsync(length));

export async function tap(label) {
  await pass(1000);
  fireEvent.press(screen.getAllByText(label).at(-1));
  await pass(1000);
}

import {StatusBar} from 'expo-status-bar';
import {createContext, useContext, useMemo} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {DEFAULT_PREFERENCES} from '../../domain/input/people';
import {useSignal} from '../hooks/useSignal';
import {colorsFor} from '../theme/colors';
import {paperTheme} from '../theme/libraries';
import {PHONE_WIDTH} from '../theme/sizes';
import {useRuntime} from './RuntimeProvider';

const Look = createContext(null);

export const useLook = () => useContext(Look);

export function LookProvider({children}) {
  const {phone, device} = useRuntime();
  const {user} = useSignal(phone.account.state);
  const {textScale, highContrast} = user ?? DEFAULT_PREFERENCES;
  const systemIsDark = useColorScheme() === 'dark';
  const isDark = useSignal(device).isDark ?? systemIsDark;
  const {width, fontScale} = useWindowDimensions();
  // The screen's width as the text sees it: large text makes a phone narrow.
  const room = Math.min(width, PHONE_WIDTH) / (textScale * fontScale);
  const look = useMemo(
    () => ({
      colors: colorsFor({isDark, highContrast}),
      isDark,
      highContrast,
      textScale,
      room,
      isCramped: room < 290,
    }),
    [isDark, highContrast, textScale, room],
  );
  const theme = useMemo(() => paperTheme(look), [look]);
  return (
    <Look value={look}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </Look>
  );
}

import {DefaultTheme} from '@react-navigation/native';

/** What Paper's ripple and spinner use. Importing one of its own themes would bundle all of Paper. */
export const paperTheme = ({colors, isDark}) => ({
  dark: isDark,
  colors: {primary: colors.primary, onSurface: colors.text},
});

export const navigationTheme = ({colors, isDark}) => ({
  ...DefaultTheme,
  dark: isDark,
  colors: {...DefaultTheme.colors, background: colors.page, card: colors.card},
});

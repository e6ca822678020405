import {DefaultTheme} from '@react-navigation/native';
import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';

export function paperTheme({colors, isDark}) {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.text,
      outline: colors.outline,
    },
  };
}

export const navigationTheme = ({colors, isDark}) => ({
  ...DefaultTheme,
  dark: isDark,
  colors: {...DefaultTheme.colors, background: colors.page, card: colors.card},
});

import {createContext, useContext, type PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';
import {darkColors, lightColors, type Colors} from '../assets/colors/palette';
import {useSettings} from '../redux/hooks/hooks';

type ThemeName = 'light' | 'dark';

const ThemeContext = createContext<ThemeName>('light');

export function ThemeProvider({children}: PropsWithChildren) {
  const {theme} = useSettings();
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={theme === 'system' ? systemTheme : theme}>
      {children}
    </ThemeContext>
  );
}

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

export function useColors(): Colors {
  return useThemeName() === 'dark' ? darkColors : lightColors;
}

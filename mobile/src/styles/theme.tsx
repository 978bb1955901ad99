import { PALETTES, type ColorScheme, type Palette } from '@vieiro/common/tokens';
import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useAppSelector } from '../hooks/useAppStore';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

export const TITLE_FONT = 'Comfortaa-Bold';
export const PRESSED_STYLE = { opacity: 0.6 } as const;
export const DISABLED_STYLE = { opacity: 0.45 } as const;
export const FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.2)';

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: PALETTES.light },
  dark: { scheme: 'dark', colors: PALETTES.dark },
};

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themeMode = useAppSelector((state) => state.settings.themeMode);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[themeMode === 'system' ? systemScheme : themeMode];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds `createStyles` once per scheme and returns a hook that picks the current one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(PALETTES.light)),
    dark: StyleSheet.create(createStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}

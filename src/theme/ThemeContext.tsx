import { createContext, useContext, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { ACCENT_HEXES } from '../domain/settings';
import { getTheme, type Theme } from './palettes';

export const ThemeContext = createContext<Theme>(getTheme(true, ACCENT_HEXES[0]));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Gives its children the dark palette in both modes, for content on a gradient or a camera picture. */
export function DarkThemeScope({ children }: PropsWithChildren) {
  const { accentHex } = useTheme();
  return <ThemeContext value={getTheme(true, accentHex)}>{children}</ThemeContext>;
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create<Styles>(defineStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}

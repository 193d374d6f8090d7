import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {lightTheme, type Theme} from './themes';

/** One subscription to the colour scheme, in `App`, switches every component in the same render. */
export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** A hook for a style sheet that is built once per theme, not once per render. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}

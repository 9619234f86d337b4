import {createContext, useContext, type PropsWithChildren} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {dark, light, type Palette} from './palettes';

const PaletteContext = createContext(light);

export function ThemeProvider({children}: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  return (
    <PaletteContext value={isDark ? dark : light}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaletteContext>
  );
}

export const usePalette = () => useContext(PaletteContext);

export function InvertedTheme({children}: PropsWithChildren) {
  return (
    <PaletteContext value={usePalette().isDark ? light : dark}>
      {children}
    </PaletteContext>
  );
}

/** Returns a hook for styles that are built once for each palette, not once for each render. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets = new Map<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}

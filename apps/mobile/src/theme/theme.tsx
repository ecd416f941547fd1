import { createContext, type ReactNode, use } from 'react'
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native'
import { type Colors, DARK_COLORS, LIGHT_COLORS, WIDE_MIN_WIDTH } from './tokens'

const ColorsContext = createContext(LIGHT_COLORS)

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS
  return <ColorsContext value={colors}>{children}</ColorsContext>
}

export function useColors(): Colors {
  return use(ColorsContext)
}

/** Builds a style sheet for each color scheme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS))
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS))
  return function useStyles() {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles
  }
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_MIN_WIDTH
}

import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from 'theme/colors';

const ThemeContext = createContext({ colors: LIGHT_COLORS, isDark: false, isMotionReduced: false });

function useIsMotionReduced() {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}

/** @param {{ preference: 'system' | 'light' | 'dark' }} props */
export function ThemeProvider({ preference, children }) {
  const systemScheme = useColorScheme();
  const isMotionReduced = useIsMotionReduced();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = useMemo(
    () => ({ colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark, isMotionReduced }),
    [isDark, isMotionReduced],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet `getStyles(colors)` for the current theme. */
export function createStyles(getStyles) {
  const styleSheets = new Map();

  return function useStyles() {
    const { colors } = useTheme();
    if (!styleSheets.has(colors)) styleSheets.set(colors, StyleSheet.create(getStyles(colors)));
    return styleSheets.get(colors);
  };
}

import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTheme } from 'context/ThemeContext';

/** Matches the status bar and the window behind the app to the theme. */
export function SystemBars() {
  const { colors, isDark } = useTheme();

  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}

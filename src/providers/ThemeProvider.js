import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { useSettings } from '../hooks/contexts.js';
import { ThemeContext, THEMES } from '../theme/theme.js';

export default function ThemeProvider({ children }) {
  const choice = useSettings().settings.theme;
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[choice === 'system' ? system : choice];

  useEffect(() => {
    // So that the keyboard and the time picker follow too. The browser has no such call.
    Appearance.setColorScheme?.(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

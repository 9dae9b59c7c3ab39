import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import Recovery from './src/components/Recovery.js';
import Navigator from './src/Navigator.js';
import ReminderProvider from './src/providers/ReminderProvider.js';
import SettingsProvider from './src/providers/SettingsProvider.js';
import SpeechProvider from './src/providers/SpeechProvider.js';
import StoreProvider from './src/providers/StoreProvider.js';
import ThemeProvider from './src/providers/ThemeProvider.js';
import ToastProvider from './src/providers/ToastProvider.js';
import { HEADING_FONT } from './src/theme/theme.js';

// The navy splash stays until the stored theme is known.
preventAutoHideAsync();

export default function App() {
  const [hasFont, fontError] = useFonts({ [HEADING_FONT]: Montserrat_700Bold });
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {/* The header is blue in both themes. */}
      <StatusBar style="light" />
      <ErrorBoundary FallbackComponent={Recovery}>
        <ToastProvider>
          <StoreProvider>
            <SettingsProvider>
              <ThemeProvider>
                <SpeechProvider>
                  <ReminderProvider>{(hasFont || fontError) && <Navigator />}</ReminderProvider>
                </SpeechProvider>
              </ThemeProvider>
            </SettingsProvider>
          </StoreProvider>
        </ToastProvider>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}

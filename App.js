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
import { FONTS } from './src/theme/fonts.js';

// The navy splash stays until the stored theme is known.
preventAutoHideAsync();

/** `opening` is the promise of `openStore`. */
export default function App({ opening }) {
  const [hasFonts, fontError] = useFonts(FONTS);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {/* The header is blue in both themes. */}
      <StatusBar style="light" />
      <ErrorBoundary FallbackComponent={Recovery}>
        <ToastProvider>
          <StoreProvider opening={opening}>
            <SettingsProvider>
              <ThemeProvider>
                <SpeechProvider>
                  <ReminderProvider>{(hasFonts || fontError) && <Navigator />}</ReminderProvider>
                </SpeechProvider>
              </ThemeProvider>
            </SettingsProvider>
          </StoreProvider>
        </ToastProvider>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}

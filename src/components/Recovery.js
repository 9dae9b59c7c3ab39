import { reloadAppAsync } from 'expo';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { StorageError } from '../storage/StorageError.js';
import { themedStyles } from '../theme/theme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Page from './Page.js';
import Panel from './Panel.js';

/** Stands in for the whole app when it cannot start, read or render. */
export default function Recovery({ error }) {
  const styles = useStyles();
  useEffect(() => hide(), []);
  return (
    <SafeAreaView style={styles.screen}>
      <Page>
        <Panel role="alert">
          <AppText role="heading" variant="large" tone="heading" centered>
            Something went wrong
          </AppText>
          <AppText centered>
            {error instanceof StorageError
              ? error.message
              : 'This screen could not be shown. Your answers so far are saved.'}
          </AppText>
          <Button title="Try again" onPress={() => reloadAppAsync()} />
        </Panel>
      </Page>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));

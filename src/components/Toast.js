import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles } from '../theme/theme.js';
import AppText from './AppText.js';

/** At the top, where the keyboard cannot hide it. */
export default function Toast({ message }) {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.layer}>
      <AppText role="alert" tone="onFill" centered style={styles.toast}>
        {message}
      </AppText>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colors, column }) => ({
  layer: { position: 'absolute', top: 50, left: 10, right: 10, pointerEvents: 'none' },
  toast: {
    ...column,
    marginTop: 10,
    padding: 15,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.rust,
  },
}));

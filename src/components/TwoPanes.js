import { View } from 'react-native';
import { themedStyles } from '../theme/theme.js';

/** A list, with its detail beside it if there is one. */
export default function TwoPanes({ detail, children }) {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      <View style={styles.pane}>{children}</View>
      {detail && <View style={[styles.pane, styles.detail]}>{detail}</View>}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  detail: { borderLeftWidth: 1, borderColor: colors.outline },
}));

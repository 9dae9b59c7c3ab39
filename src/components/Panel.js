import { View } from 'react-native';
import { themedStyles, useTheme } from '../theme/theme.js';

/** A raised card. `surface` names a palette colour. */
export default function Panel({ surface = 'paper', style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return <View {...props} style={[styles.panel, { backgroundColor: colors[surface] }, style]} />;
}

const useStyles = themedStyles(({ raised }) => ({
  panel: { ...raised, gap: 10, padding: 15 },
}));

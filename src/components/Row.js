import { View } from 'react-native';
import { themedStyles } from '../theme/theme.js';
import Touchable from './Touchable.js';

/** A list row: text that can be tapped, with `actions` beside it. */
export default function Row({ actions, isSelected, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isSelected && styles.selected]}>
      <Touchable {...props} style={styles.text}>
        {children}
      </Touchable>
      {actions}
    </View>
  );
}

const useStyles = themedStyles(({ colors, raised }) => ({
  box: {
    ...raised,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 12,
    backgroundColor: colors.row,
  },
  selected: { backgroundColor: colors.tile },
  text: { flex: 1, gap: 2, padding: 10 },
}));

import { View } from 'react-native';
import { themedStyles } from '../theme/theme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A white glyph on a navy disc, or a bare glyph when given a `tone`. */
export default function IconButton({ icon, tone, ...props }) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={styles.button}>
      {tone ? (
        <Icon name={icon} tone={tone} />
      ) : (
        <View style={styles.disc}>
          <Icon name={icon} size={20} tone="onFill" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: { alignItems: 'center' },
  disc: {
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.navy,
  },
}));

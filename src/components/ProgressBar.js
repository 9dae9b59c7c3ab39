import { View } from 'react-native';
import { themedStyles } from '../theme/theme.js';

export default function ProgressBar({ label, percent }) {
  const styles = useStyles();
  const shade = percent < 34 ? styles.low : percent < 67 ? styles.middle : styles.high;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.whole}
    >
      {percent > 0 && <View style={[styles.filled, shade, { width: `${percent}%` }]} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  whole: {
    height: 20,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  // The pastel fills barely show on the light track without an edge.
  filled: { flex: 1, borderRightWidth: 1, borderColor: colors.outline },
  low: { backgroundColor: colors.progressLow },
  middle: { backgroundColor: colors.progressMiddle },
  high: { backgroundColor: colors.progressHigh },
}));

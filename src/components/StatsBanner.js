import { View } from 'react-native';
import { themedStyles } from '../theme/theme.js';
import AppText from './AppText.js';
import Chip from './Chip.js';

/** Columns of `[label, value]` figures. */
export default function StatsBanner({ columns }) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      {columns.map((figures) => (
        <View key={figures[0][0]} style={styles.figures}>
          {figures.map(([label, value]) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${value}`}
              style={styles.figure}
            >
              <AppText variant="tag" tone="onFill" style={styles.name}>
                {label}
              </AppText>
              <Chip style={styles.value}>{value}</Chip>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, line }) => ({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 5,
    padding: 8,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: colors.navy,
    backgroundColor: colors.rust,
  },
  figures: { flexGrow: 1, gap: 5 },
  figure: { ...line, gap: 5 },
  name: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  value: { minWidth: 40 },
}));

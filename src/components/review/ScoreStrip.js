import { View } from 'react-native';
import { themedStyles } from '../../theme/theme.js';
import AppText from '../AppText.js';
import Chip from '../Chip.js';

export default function ScoreStrip({ score }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <View style={styles.counts}>
        <AppText variant="tag" tone="onFill">
          Right: {score.right}
        </AppText>
        <AppText variant="tag" tone="onFill">
          Wrong: {score.wrong}
        </AppText>
      </View>
      <Chip tone="ink" style={styles.figure}>
        {score.remaining} left
      </Chip>
      <Chip tone="ink" style={styles.figure}>
        {score.correctPercent}%
      </Chip>
    </View>
  );
}

const useStyles = themedStyles(({ colors, line }) => ({
  strip: {
    ...line,
    flexWrap: 'wrap',
    minHeight: 50,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 10,
    backgroundColor: colors.bar,
  },
  counts: { flexGrow: 1 },
  figure: { minWidth: 60, fontSize: 18, backgroundColor: colors.counter },
}));

import { View } from 'react-native';
import { themedStyles } from '../theme/theme.js';
import AppText from './AppText.js';
import Chip from './Chip.js';
import Touchable from './Touchable.js';

/** A navy card with a title and two figures. */
export default function HubCard({ title, figures, isFeatured, isTile, style, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      label={[title, ...figures].join(', ')}
      onPress={onPress}
      style={[styles.card, isFeatured && styles.featured, style]}
    >
      <AppText
        variant="title"
        tone="onFill"
        centered
        style={[styles.title, isTile && styles.tileTitle]}
      >
        {title}
      </AppText>
      <View style={styles.figures}>
        {figures.map((figure) => (
          <Chip key={figure}>{figure}</Chip>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: 5,
    padding: 7,
    justifyContent: 'space-between',
    borderRadius: 10,
    borderWidth: 3,
    borderColor: colors.navy,
    backgroundColor: colors.navy,
  },
  featured: { backgroundColor: colors.teal },
  title: { fontSize: 16, marginVertical: 3, textTransform: 'uppercase' },
  tileTitle: { fontSize: 14 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 5 },
}));

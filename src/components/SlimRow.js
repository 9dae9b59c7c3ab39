import { themedStyles } from '../theme/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function SlimRow({ icon, title, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label={title} onPress={onPress} style={styles.slim}>
      <Icon name={icon} tone="onFill" />
      <AppText variant="label" tone="onFill" centered style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, line }) => ({
  slim: {
    ...line,
    paddingHorizontal: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: colors.rust,
    backgroundColor: colors.navy,
  },
  // The margin matches the icon, so that the title is centred on the row.
  title: { flex: 1, marginRight: 34 },
}));

import { themedStyles } from '../theme/theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** One of a set of which one is chosen. */
export default function Choice({ title, isChosen, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      {...props}
      style={[styles.choice, isChosen && styles.chosen, style]}
    >
      <AppText variant="small" tone={isChosen ? 'onAction' : 'ink'} centered style={styles.text}>
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  choice: { paddingHorizontal: 15, borderRadius: 10, backgroundColor: colors.tile },
  chosen: { backgroundColor: colors.action },
  text: { fontWeight: 'bold' },
}));

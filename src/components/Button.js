import { themedStyles } from '../theme/theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

const TONES = { main: 'onAction', tile: 'ink', outlined: 'heading', danger: 'onFill' };

export default function Button({ title, look = 'main', style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, styles[look], style]}>
      <AppText variant="label" tone={TONES[look]} centered>
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, raised }) => ({
  button: { maxWidth: '100%', paddingHorizontal: 15, paddingVertical: 5, borderRadius: 10 },
  main: { backgroundColor: colors.action },
  tile: { ...raised, backgroundColor: colors.tile },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  danger: { backgroundColor: colors.rust },
}));

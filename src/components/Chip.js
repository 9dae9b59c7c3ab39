import { themedStyles } from '../theme/theme.js';
import AppText from './AppText.js';

export default function Chip({ tone = 'heading', style, children }) {
  const styles = useStyles();
  return (
    <AppText
      variant="tag"
      tone={tone}
      centered
      maxFontSizeMultiplier={1.2}
      style={[styles.box, style]}
    >
      {children}
    </AppText>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: 5,
    overflow: 'hidden',
    backgroundColor: colors.chip,
  },
}));

import { TextInput } from 'react-native';
import { themedStyles, useTheme } from '../theme/theme.js';

/** A text field that leaves Italian as it is typed. */
export default function Field({ label, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.muted}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      disableFullscreenUI
      {...props}
      style={[styles.field, style]}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: {
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 10,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    fontSize: 18,
    color: colors.ink,
    backgroundColor: colors.paper,
  },
}));

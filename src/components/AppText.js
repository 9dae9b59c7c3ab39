import { StyleSheet, Text } from 'react-native';
import { HEADING_FONT } from '../theme/fonts.js';
import { useTheme } from '../theme/theme.js';

const ITALIAN = { lang: 'it', accessibilityLanguage: 'it-IT' };

/** All text. `tone` names a palette colour, and `italian` has screen readers say it so. */
export default function AppText({
  variant = 'body',
  tone = 'ink',
  centered,
  italian,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <Text
      {...(italian && ITALIAN)}
      {...props}
      style={[styles[variant], { color: colors[tone] }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  tag: { fontSize: 12, fontWeight: 'bold', textTransform: 'uppercase' },
  small: { fontSize: 14 },
  label: { fontSize: 14, fontWeight: 'bold', textTransform: 'uppercase' },
  body: { fontSize: 16 },
  strong: { fontSize: 18, fontWeight: 'bold' },
  large: { fontSize: 24, fontWeight: 'bold' },
  display: { fontSize: 30, fontWeight: 'bold' },
  title: { fontSize: 18, fontFamily: HEADING_FONT },
  banner: { fontSize: 24, fontFamily: HEADING_FONT },
  centered: { textAlign: 'center' },
});

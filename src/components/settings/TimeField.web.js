import { themedStyles, TOUCH } from '../../theme/theme.js';

// The date picker has no web build.
export default function TimeField({ label, value, onChange }) {
  const styles = useStyles();
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={value}
      style={styles.field}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}

const useStyles = themedStyles(({ colors, isDark }) => ({
  field: {
    minHeight: TOUCH,
    padding: 5,
    boxSizing: 'border-box',
    borderWidth: 0,
    borderRadius: 10,
    fontSize: 16,
    fontFamily: 'sans-serif',
    color: colors.ink,
    backgroundColor: colors.tile,
    colorScheme: isDark ? 'dark' : 'light',
  },
}));

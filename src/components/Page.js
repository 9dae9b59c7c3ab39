import { ScrollView } from 'react-native';
import { themedStyles } from '../theme/theme.js';

/** A scrolling column that stays readable on a tablet. */
export default function Page(props) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ column }) => ({
  content: { ...column, gap: 10, padding: 10 },
}));

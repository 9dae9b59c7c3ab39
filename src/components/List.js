import { FlatList } from 'react-native';
import { themedStyles } from '../theme/theme.js';

/** A virtualised `Page`. */
export default function List(props) {
  const styles = useStyles();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      initialNumToRender={12}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ column }) => ({
  content: { ...column, gap: 10, padding: 10 },
  header: { gap: 10 },
}));

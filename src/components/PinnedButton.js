import { View } from 'react-native';
import { themedStyles } from '../theme/theme.js';
import Button from './Button.js';

/** A screen's main action, below what scrolls. */
export default function PinnedButton(props) {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <Button {...props} />
    </View>
  );
}

const useStyles = themedStyles(({ column }) => ({
  footer: { ...column, padding: 10 },
}));

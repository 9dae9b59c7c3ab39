import { View } from 'react-native';
import { themedStyles, TOUCH } from '../../theme/theme.js';
import AppText from '../AppText.js';

/** A name with its controls, which wrap below it when they need the room. */
export default function SettingLine({ name, children }) {
  const styles = useStyles();
  return (
    <View style={styles.setting}>
      <AppText variant="strong" style={styles.name}>
        {name}
      </AppText>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ line }) => ({
  setting: { ...line, flexWrap: 'wrap', minHeight: TOUCH },
  name: { flexGrow: 1, flexShrink: 1 },
  controls: { ...line, flexWrap: 'wrap', flexShrink: 1, gap: 5 },
}));

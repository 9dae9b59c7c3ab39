import { View } from 'react-native';
import { themedStyles } from '../../theme/theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

const KEYS = ['à', 'è', 'é', 'ì', 'ò', 'ù', "'"];

/** The letters that an English keyboard hides. `children` fill the last row. */
export default function AccentKeys({ onKey, children }) {
  const styles = useStyles();
  return (
    <View style={styles.keys}>
      {KEYS.map((key) => (
        <Touchable key={key} label={`Insert ${key}`} style={styles.key} onPress={() => onKey(key)}>
          <AppText variant="strong" centered>
            {key}
          </AppText>
        </Touchable>
      ))}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  keys: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  // A border parts the keys: with gaps, seven would not fit across a 360-point phone.
  key: {
    flexGrow: 1,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.stage,
    backgroundColor: colors.tile,
  },
}));

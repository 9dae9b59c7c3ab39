import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../theme/theme.js';
import Touchable from '../Touchable.js';

/** The platform's switch is too small to hit, so a full-size target carries it. */
export default function Toggle({ label, isOn, onChange }) {
  const { colors } = useTheme();
  return (
    <Touchable role="switch" label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <View aria-hidden style={styles.passive}>
        <Switch
          value={isOn}
          thumbColor={colors.onFill}
          activeThumbColor={colors.onFill}
          trackColor={{ false: colors.outline, true: colors.green }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  passive: { pointerEvents: 'none' },
});

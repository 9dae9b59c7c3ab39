import { StyleSheet } from 'react-native';
import { stepped } from '../../study/settings.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import SettingLine from './SettingLine.js';

export default function Stepper({ name, value, digits = 0, range, onChange }) {
  const button = (icon, verb, direction, limit) => (
    <IconButton
      icon={icon}
      label={`${verb} ${name.toLowerCase()}`}
      disabled={value === limit}
      onPress={() => onChange(stepped(value, direction, range))}
    />
  );
  return (
    <SettingLine name={name}>
      {button('remove', 'Lower', -1, range.min)}
      <AppText aria-live="polite" variant="strong" centered style={styles.value}>
        {value.toFixed(digits)}
      </AppText>
      {button('add', 'Raise', 1, range.max)}
    </SettingLine>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 30 },
});

import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { Platform } from 'react-native';
import Button from '../Button.js';

/** `value` is HH:mm. iOS draws its picker in place; Android's is a dialog behind a button. */
export default function TimeField({ label, value, onChange }) {
  const [isOpen, setOpen] = useState(false);
  const picker = (
    <DateTimePicker
      mode="time"
      accessibilityLabel={label}
      // A date on which no clock changes, so that every time exists.
      value={new Date(`2001-01-15T${value}:00`)}
      onValueChange={(_, date) => {
        setOpen(false);
        onChange(lightFormat(date, 'HH:mm'));
      }}
      onDismiss={() => setOpen(false)}
    />
  );
  if (Platform.OS === 'ios') return picker;
  return (
    <>
      <Button
        title={value}
        label={`${label}: ${value}`}
        look="tile"
        onPress={() => setOpen(true)}
      />
      {isOpen && picker}
    </>
  );
}

import { requestPermission } from '../../device/reminder';
import { useSettings, useToast } from '../../hooks/contexts.js';
import SettingLine from './SettingLine.js';
import TimeField from './TimeField';
import Toggle from './Toggle.js';

const REFUSALS = {
  denied:
    'Notifications are turned off for this app. Allow them in your device settings to get a reminder.',
  unavailable:
    'Reminders need the installed phone app. They are unavailable in a browser or Expo Go.',
};

export default function ReminderSetting() {
  const { settings, changeSetting } = useSettings();
  const showToast = useToast();

  async function toggle(isOn) {
    const refusal = isOn && REFUSALS[await requestPermission().catch(() => 'denied')];
    if (refusal) showToast(refusal);
    else await changeSetting('reminderOn', isOn);
  }

  return (
    <>
      <SettingLine name="Daily reminder">
        <Toggle label="Daily reminder" isOn={settings.reminderOn} onChange={toggle} />
      </SettingLine>
      <SettingLine name="Reminder time">
        <TimeField
          label="Reminder time"
          value={settings.reminderTime}
          onChange={(time) => changeSetting('reminderTime', time)}
        />
      </SettingLine>
    </>
  );
}

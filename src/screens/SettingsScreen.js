import Choice from '../components/Choice.js';
import Page from '../components/Page.js';
import Panel from '../components/Panel.js';
import ReminderSetting from '../components/settings/ReminderSetting.js';
import ResetSetting from '../components/settings/ResetSetting.js';
import SettingLine from '../components/settings/SettingLine.js';
import Stepper from '../components/settings/Stepper.js';
import VoiceHint from '../components/VoiceHint.js';
import { useSettings } from '../hooks/contexts.js';
import { NEW_PER_DAY, SPEECH_RATE } from '../study/settings.js';

const THEME_NAMES = { system: 'System', light: 'Light', dark: 'Dark' };

export default function SettingsScreen() {
  const { settings, changeSetting } = useSettings();
  const bind = (name) => ({
    value: settings[name],
    onChange: (value) => changeSetting(name, value),
  });

  return (
    <Page>
      <Panel>
        <SettingLine name="Theme">
          {Object.entries(THEME_NAMES).map(([theme, title]) => (
            <Choice
              key={theme}
              title={title}
              isChosen={settings.theme === theme}
              onPress={() => changeSetting('theme', theme)}
            />
          ))}
        </SettingLine>
      </Panel>
      <Panel>
        <Stepper name="New cards a day" range={NEW_PER_DAY} {...bind('newPerDay')} />
      </Panel>
      <Panel>
        <ReminderSetting />
      </Panel>
      <Panel>
        <Stepper name="Speech rate" range={SPEECH_RATE} digits={1} {...bind('speechRate')} />
        <VoiceHint />
      </Panel>
      <Panel>
        <ResetSetting />
      </Panel>
    </Page>
  );
}

import { useMemo, useState } from 'react';
import { SettingsContext, useStore } from '../hooks/contexts.js';
import { useSave } from '../hooks/useSave.js';
import { saveSetting } from '../storage/settings.js';

export default function SettingsProvider({ children }) {
  const save = useSave();
  const [settings, setSettings] = useState(useStore().settingsAtStart);

  const value = useMemo(() => {
    async function changeSetting(name, next) {
      const saved = await save((store) => saveSetting(store, name, next));
      if (saved) setSettings(saved.value);
    }
    return { settings, changeSetting };
  }, [settings, save]);

  return <SettingsContext value={value}>{children}</SettingsContext>;
}

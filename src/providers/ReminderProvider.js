import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { cancel, schedule } from '../device/reminder';
import { onWake } from '../device/wake.js';
import { ReminderContext, useSettings, useStore, useToast } from '../hooks/contexts.js';
import { isActiveDay } from '../storage/figures.js';
import { loadSettings } from '../storage/settings.js';
import { dayOf } from '../study/days.js';
import { planReminders } from '../study/reminders.js';

async function rebuild(store) {
  const now = new Date();
  const settings = await loadSettings(store);
  const isActiveToday = settings.reminderOn && (await isActiveDay(store, dayOf(now)));
  await cancel();
  for (const reminder of planReminders(
    { ...settings, isActiveToday, platform: Platform.OS },
    now,
  )) {
    await schedule(reminder);
  }
}

export default function ReminderProvider({ children }) {
  const store = useStore();
  const showToast = useToast();
  const { reminderOn, reminderTime } = useSettings().settings;
  const lastRebuild = useRef(Promise.resolve());

  // One at a time: two that overlapped would each leave their reminders.
  const refreshReminders = useCallback(() => {
    lastRebuild.current = lastRebuild.current
      .then(() => rebuild(store))
      .catch(() => showToast("Couldn't set the reminder. Turn it off and on to try again."));
  }, [store, showToast]);

  useEffect(() => {
    refreshReminders();
    return onWake(refreshReminders);
  }, [refreshReminders, reminderOn, reminderTime]);

  return <ReminderContext value={refreshReminders}>{children}</ReminderContext>;
}

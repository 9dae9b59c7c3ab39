import { NativeModules } from 'react-native';

// Importing Notifee throws where its native half is absent, as in Expo Go.
const load = () => (NativeModules.NotifeeApiModule ? require('@notifee/react-native') : null);

/** Resolves to "granted", "denied" or "unavailable". */
export async function requestPermission() {
  const Notifee = load();
  if (!Notifee) return 'unavailable';
  const { authorizationStatus } = await Notifee.default.requestPermission();
  return authorizationStatus >= Notifee.AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
}

export async function cancel() {
  await load()?.default.cancelTriggerNotifications();
}

/** Schedules one reminder of `planReminders`. */
export async function schedule({ at, repeats }) {
  const Notifee = load();
  // Notifee throws on a time that has passed since the plan was made.
  if (!Notifee || at <= Date.now()) return;
  const { default: notifee, AlarmType, RepeatFrequency, TriggerType } = Notifee;
  const channelId = await notifee.createChannel({ id: 'reminder', name: 'Daily reminder' });
  await notifee.createTriggerNotification(
    {
      title: 'Time for some Italian',
      body: 'One review today keeps your streak going.',
      android: { channelId, smallIcon: 'ic_reminder', pressAction: { id: 'default' } },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at.getTime(),
      repeatFrequency: repeats ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
      // An exact alarm would be dropped without a special permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

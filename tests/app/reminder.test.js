import { cancel, requestPermission, schedule } from '../../src/device/reminder.js';

// Notifee's own JavaScript runs here, with its validation. Only its native half is a mock.
const native = Object.fromEntries(
  [
    'addListener',
    'removeListeners',
    'requestPermission',
    'createChannel',
    'createTriggerNotification',
    'cancelTriggerNotifications',
  ].map((name) => [name, jest.fn(async () => {})]),
);
const tomorrow = () => new Date(Date.now() + 86_400_000);

test('without the native module, reminders are unavailable and nothing throws', async () => {
  expect(await requestPermission()).toBe('unavailable');
  await expect(
    Promise.all([cancel(), schedule({ at: tomorrow(), repeats: true })]),
  ).resolves.toHaveLength(2);
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  let adapter;
  beforeEach(() => {
    jest.resetModules();
    jest.clearAllMocks();
    const fresh = require('react-native');
    fresh.Platform.OS = platform;
    fresh.NativeModules.NotifeeApiModule = native;
    adapter = require('../../src/device/reminder.js');
  });

  test.each([
    [0, 'denied'],
    [-1, 'denied'],
    [1, 'granted'],
    [2, 'granted'],
  ])('authorization status %i is %s', async (authorizationStatus, answer) => {
    native.requestPermission.mockResolvedValue({ authorizationStatus });
    expect(await adapter.requestPermission()).toBe(answer);
  });

  test('Notifee accepts a daily and a dated trigger, and is never given a past one', async () => {
    const at = tomorrow();
    await adapter.cancel();
    for (const reminder of [{ at, repeats: true }, { at, repeats: false }, { at: new Date(0) }])
      await adapter.schedule(reminder);

    const { calls } = native.createTriggerNotification.mock;
    expect(native.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
    // Notifee's codes: repeat 1 is daily and -1 none; alarm type 1 is inexact, allowed while idle.
    expect(calls.map(([, trigger]) => trigger)).toMatchObject([
      { timestamp: at.getTime(), repeatFrequency: 1, alarmManager: { type: 1 } },
      { timestamp: at.getTime(), repeatFrequency: -1 },
    ]);
    expect(calls[0][0].id).not.toBe(calls[1][0].id);
    expect(calls[0][0].android?.channelId).toBe(platform === 'android' ? 'reminder' : undefined);
  });
});

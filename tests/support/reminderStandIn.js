const DAY = 86_400_000;

/** Stands in for src/device/reminder.js. */
export const standIn = {
  reset() {
    Object.assign(this, { permission: 'granted', calls: [], pending: [] });
  },
};
standIn.reset();

export const requestPermission = async () => standIn.permission;

export async function cancel() {
  standIn.calls.push('cancel');
  standIn.pending = [];
}

export async function schedule(reminder) {
  standIn.calls.push('schedule');
  standIn.pending.push(reminder);
}

/** The first 30 times at which a platform would fire some reminders, as local date and time. */
export function firings(reminders, platform, now) {
  const times = reminders.flatMap(({ at, repeats }) => {
    if (!repeats) return [at];
    // Android adds 24 hours. iOS keeps only the time of day, and ignores the start date.
    return Array.from({ length: 31 }, (_, days) =>
      platform === 'android'
        ? new Date(at.getTime() + days * DAY)
        : new Date(
            now.getFullYear(),
            now.getMonth(),
            now.getDate() + days,
            at.getHours(),
            at.getMinutes(),
          ),
    );
  });
  return times
    .filter((at) => at > now)
    .sort((a, b) => a - b)
    .slice(0, 30)
    .map((at) => at.toLocaleString('sv').slice(0, 16));
}

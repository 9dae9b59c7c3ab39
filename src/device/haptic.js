import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A device that cannot vibrate is no fault.
export const celebrate = () => notificationAsync(NotificationFeedbackType.Success).catch(() => {});

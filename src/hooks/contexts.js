import { createContext, useContext } from 'react';

/** `{ store, listeners }`: the open databases, and who to tell after a save. */
export const StoreContext = createContext();
/** `{ settings, changeSetting(name, value) }` */
export const SettingsContext = createContext();
/** `showToast(message)`, where null takes the toast away. */
export const ToastContext = createContext();
/** `{ hasVoice, say(text) }`, where hasVoice is undefined until the voices are known. */
export const SpeechContext = createContext();
/** `refreshReminders()` */
export const ReminderContext = createContext();

export const useStore = () => useContext(StoreContext).store;
export const useSettings = () => useContext(SettingsContext);
export const useToast = () => useContext(ToastContext);
export const useSpeech = () => useContext(SpeechContext);
export const useRefreshReminders = () => useContext(ReminderContext);

// A closed page cannot notify without a push server, so the browser build leaves Notifee out.
export const requestPermission = async () => 'unavailable';
export const cancel = async () => {};
export const schedule = async () => {};

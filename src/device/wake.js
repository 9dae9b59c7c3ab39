import { AppState } from 'react-native';
import { millisecondsToMidnight } from '../study/days.js';

/** Calls `listener` on each return to the foreground and each midnight. Returns its remover. */
export function onWake(listener) {
  let timer;
  function awaitMidnight() {
    clearTimeout(timer);
    timer = setTimeout(wake, millisecondsToMidnight(new Date()));
  }
  function wake() {
    awaitMidnight();
    listener();
  }
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && wake());
  awaitMidnight();
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

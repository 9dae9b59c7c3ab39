// The Ionicons that the app draws. The build keeps only these in the font.
export const ICON_NAMES = [
  'add',
  'alert-circle',
  'arrow-back',
  'checkmark-circle',
  'close',
  'close-circle',
  'remove',
  'settings',
  'star',
  'star-outline',
  'volume-high',
  'volume-mute',
];

import { useWindowDimensions } from 'react-native';
import { TWO_PANE_WIDTH } from '../theme/theme.js';

export function useTwoPanes() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale / 1.3) >= TWO_PANE_WIDTH;
}

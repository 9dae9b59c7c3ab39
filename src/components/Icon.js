import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../theme/theme.js';

export default function Icon({ name, size = 24, tone = 'heading' }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}

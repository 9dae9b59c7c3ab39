import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../../assets/fonts/icons.json';
import { FONTS, ICON_FONT } from '../theme/fonts.js';
import { useTheme } from '../theme/theme.js';

const Ionicon = createIconSet(glyphs, ICON_FONT, FONTS[ICON_FONT]);

/** `name` is one of src/theme/icons.js. */
export default function Icon({ name, size = 24, tone = 'heading' }) {
  const { colors } = useTheme();
  return <Ionicon aria-hidden name={name} size={size} color={colors[tone]} />;
}

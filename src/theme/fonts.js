import heading from '../../assets/fonts/heading.ttf';
import icons from '../../assets/fonts/icons.ttf';

export const HEADING_FONT = 'heading';
export const ICON_FONT = 'icons';

export const FONTS = { [HEADING_FONT]: heading, [ICON_FONT]: icons };

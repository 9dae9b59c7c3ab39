import Chip from '../Chip.js';

export default function Badge({ isIrregular }) {
  return (
    <Chip tone={isIrregular ? 'accent' : 'green'}>{isIrregular ? 'irregular' : 'regular'}</Chip>
  );
}

import { colors } from '../../../shared/theme';
import { isShortRep } from './summarizeSet';

/** Returns the colour of a rep or a set summary. */
export function getRangeColor({ romPct }) {
  if (romPct === null) return colors.borderStrong;
  return isShortRep({ romPct }) ? colors.amber : colors.green;
}

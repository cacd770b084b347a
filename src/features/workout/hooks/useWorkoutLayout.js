import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../../shared/theme';

export const CHECKLIST_ROW_HEIGHT = sizes.touchTarget;

// The header, a barbell lift's card with its actions, and the footer.
const RESERVED_HEIGHT = 650;
const MIN_ROW_COUNT = 2;

/** The checklist gets the rows that fit above the card. In a compact layout it follows the card. */
export function useWorkoutLayout() {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const checklistRowCount = Math.floor(
    (height - top - bottom - RESERVED_HEIGHT) / CHECKLIST_ROW_HEIGHT,
  );
  return { checklistRowCount, isCompact: checklistRowCount < MIN_ROW_COUNT };
}

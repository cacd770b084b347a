import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Target from 'lucide-react-native/icons/target';
import { colors } from '../../../shared/theme';

export const CATEGORY_STYLES = {
  chest: { icon: Dumbbell, color: colors.red },
  back: { icon: ChevronsDown, color: colors.blue },
  legs: { icon: Footprints, color: colors.amber },
  shoulders: { icon: ChevronsUp, color: colors.violet },
  arms: { icon: BicepsFlexed, color: colors.teal },
  core: { icon: Target, color: colors.green },
  cardio: { icon: HeartPulse, color: colors.red },
  mobility: { icon: PersonStanding, color: colors.teal },
};

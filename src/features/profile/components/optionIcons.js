import Armchair from 'lucide-react-native/icons/armchair';
import Award from 'lucide-react-native/icons/award';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import HardHat from 'lucide-react-native/icons/hard-hat';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Sprout from 'lucide-react-native/icons/sprout';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Zap from 'lucide-react-native/icons/zap';
import { colors } from '../../../shared/theme';

const ICONS_BY_VALUE = {
  fat_loss: { icon: Flame, iconColor: colors.amber },
  muscle_gain: { icon: BicepsFlexed, iconColor: colors.blue },
  strength: { icon: Dumbbell, iconColor: colors.red },
  general_fitness: { icon: HeartPulse, iconColor: colors.green },

  beginner: { icon: Sprout, iconColor: colors.green },
  intermediate: { icon: TrendingUp, iconColor: colors.teal },
  advanced: { icon: Award, iconColor: colors.amber },

  sedentary: { icon: Armchair, iconColor: colors.blue },
  light: { icon: Footprints, iconColor: colors.teal },
  moderate: { icon: Bike, iconColor: colors.green },
  active: { icon: Zap, iconColor: colors.amber },
  very_active: { icon: HardHat, iconColor: colors.red },
};

/** Returns the goal, experience or activity `options` with their icons for an OptionList. */
export function addOptionIcons(options) {
  return options.map((option) => ({ ...option, ...ICONS_BY_VALUE[option.value] }));
}

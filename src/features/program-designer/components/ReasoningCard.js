import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gauge from 'lucide-react-native/icons/gauge';
import Layers from 'lucide-react-native/icons/layers';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { ListCard, ListRow } from '../../../shared/components';
import { colors } from '../../../shared/theme';

// The `health` topic is a warning, which DesignSummary shows above the plan.
const TOPICS = {
  revision: { title: 'AI review', icon: Sparkles, iconColor: colors.violet },
  split: { title: 'Your week', icon: CalendarDays, iconColor: colors.amber },
  volume: { title: 'Volume', icon: Layers, iconColor: colors.blue },
  effort: { title: 'Effort', icon: Gauge, iconColor: colors.red },
  progression: { title: 'Progression', icon: TrendingUp, iconColor: colors.green },
};

export function ReasoningCard({ reasoning }) {
  return (
    <ListCard>
      {reasoning.map(
        ({ topic, text }) =>
          TOPICS[topic] && <ListRow key={topic} {...TOPICS[topic]} subtitle={text} />,
      )}
    </ListCard>
  );
}

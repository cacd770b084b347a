import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { IconButton, Screen, TabHeader } from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { formatLongDay } from '../../../shared/utils/days';
import { CoachBanner } from '../../coaching';
import { TodayNutritionCard } from '../../nutrition';
import { ReadinessCard } from '../../readiness';
import { SupplementChecklist } from '../../supplements';
import { SyncIndicator } from '../components/SyncIndicator';
import { TrainingCard } from '../components/TrainingCard';

export function TodayScreen({ navigation }) {
  const today = useToday();
  const header = (
    <TabHeader label={formatLongDay(today)} title="Today">
      <IconButton icon={Sparkles} label="AI coach" onPress={() => navigation.navigate('AiCoach')} />
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <SyncIndicator />
      <CoachBanner today={today} />
      <ReadinessCard today={today} />
      <TrainingCard today={today} />
      <TodayNutritionCard today={today} />
      <SupplementChecklist today={today} />
    </Screen>
  );
}

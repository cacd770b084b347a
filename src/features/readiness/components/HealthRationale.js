import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ListCard, ListRow } from '../../../shared/components';
import { colors } from '../../../shared/theme';

/** What Tercet reads from the health store, and where it goes. */
export function HealthRationale() {
  return (
    <ListCard>
      <ListRow
        icon={Moon}
        iconColor={colors.blue}
        title="Last night's sleep"
        subtitle="Fills in your check-in. Under six hours lowers your score."
      />
      <ListRow
        icon={HeartPulse}
        iconColor={colors.red}
        title="Heart-rate variability"
        subtitle="Compared only with your own past week."
      />
      <ListRow
        icon={ShieldCheck}
        iconColor={colors.green}
        title="Never sold or used for ads"
        subtitle="Tercet only reads. It saves those two numbers with your check-in, in your account. You can turn this off or delete them in Settings."
      />
    </ListCard>
  );
}

import Activity from 'lucide-react-native/icons/activity';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Lock from 'lucide-react-native/icons/lock';
import { ListCard, ListRow, SectionHeader } from '../../../shared/components';
import { colors } from '../../../shared/theme';

/** States what a coach can read. It must agree with the operations under `/coach-links/{id}`. */
export function SharingSummary() {
  return (
    <>
      <SectionHeader title="What they will see" />
      <ListCard>
        <ListRow
          icon={Dumbbell}
          iconColor={colors.red}
          title="Workouts and active program"
          subtitle="Past and future, with sets, notes and form checks"
        />
        <ListRow
          icon={Activity}
          iconColor={colors.green}
          title="Readiness"
          subtitle="Your daily score and its five ratings"
        />
        <ListRow
          icon={ClipboardCheck}
          iconColor={colors.teal}
          title="Your name and what you send"
          subtitle="Messages, weekly check-ins and their photos"
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon={Lock}
          title="Never shared"
          subtitle="Meals, assessments, supplements, the AI chat, body entries, sleep hours and HRV"
        />
      </ListCard>
    </>
  );
}

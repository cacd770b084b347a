import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Utensils from 'lucide-react-native/icons/utensils';
import { ListCard, ListRow, OfflineNotice, PageHeading, Stack } from '../../../shared/components';
import { colors } from '../../../shared/theme';

const SUGGESTIONS = [
  { title: 'How did I train this week?', icon: Dumbbell, iconColor: colors.red },
  { title: 'How hard should I go today?', icon: HeartPulse, iconColor: colors.green },
  { title: 'Do my calories fit my goal?', icon: Utensils, iconColor: colors.amber },
  { title: 'Suggest an exercise swap', icon: ArrowLeftRight, iconColor: colors.blue },
];

export function SuggestedQuestions({ onSelect }) {
  return (
    <Stack>
      <OfflineNotice message="You're offline. The coach needs a connection." />
      <PageHeading
        title="What's on your mind?"
        message="I can see your program, workouts, readiness, food and weight. Nothing changes unless you apply it."
      />
      <ListCard>
        {SUGGESTIONS.map((suggestion) => (
          <ListRow
            key={suggestion.title}
            {...suggestion}
            onPress={() => onSelect(suggestion.title)}
          />
        ))}
      </ListCard>
    </Stack>
  );
}

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Row, Stack, Text, Touchable } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatCount } from '../../../shared/utils/numbers';
import { DayDisc, estimateDurationMinutes } from '../../programs';

/** The next day of a ProgramProgress, which opens its preview. */
export function NextDaySummary({
  progress: { program, nextDay },
  label,
  titleVariant = 'heading',
}) {
  const navigation = useNavigation();
  const { id, day, title, items } = nextDay;
  return (
    <Touchable
      onPress={() => navigation.navigate('ProgramDay', { programId: program.id, dayId: id })}
    >
      <Row>
        <DayDisc dayNumber={day} />
        <Stack gap="none" isFlexible>
          <Text variant="label">{label}</Text>
          <Row gap="xs">
            <Text variant={titleVariant} numberOfLines={2} isFlexible>
              {title}
            </Text>
            <ChevronRight size={20} color={colors.textTertiary} />
          </Row>
          <Text variant="metric">
            {formatCount(items.length, 'exercise')} · ~{estimateDurationMinutes(items)} min
          </Text>
        </Stack>
      </Row>
    </Touchable>
  );
}

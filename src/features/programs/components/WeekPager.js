import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { IconButton, Row, Text } from '../../../shared/components';
import { formatWeekLabel } from '../utils/formatting';
import { isDeloadWeek } from '../utils/programDays';

/** Steps `week` through `program`, which needs only `weeks` and `days`. */
export function WeekPager({ program, week, onChange }) {
  const isBeforeDeload = !isDeloadWeek(program.days, week) && isDeloadWeek(program.days, week + 1);
  return (
    <Row gap="sm">
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        haptic="selection"
        isDisabled={week <= 1}
        onPress={() => onChange(week - 1)}
      />
      <Text align="center" aria-live="polite" isFlexible>
        {formatWeekLabel(program, week)}
        {isBeforeDeload && ' · deload\u00a0next\u00a0week'}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Next week"
        haptic="selection"
        isDisabled={week >= program.weeks}
        onPress={() => onChange(week + 1)}
      />
    </Row>
  );
}

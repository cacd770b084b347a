import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton, ListCard, ListRow, Row } from '../../../shared/components';
import { LIMITS } from '../../../shared/utils/limits';
import { formatCount } from '../../../shared/utils/numbers';

export function WeekCountField({ weekCount, minWeekCount, onChange }) {
  const buttons = (
    <Row gap="sm">
      <IconButton
        icon={Minus}
        label="Remove last week"
        haptic="selection"
        isDisabled={weekCount <= minWeekCount}
        onPress={() => onChange(weekCount - 1)}
      />
      <IconButton
        icon={Plus}
        label="Add week"
        haptic="selection"
        isDisabled={weekCount >= LIMITS.programWeeks.max}
        onPress={() => onChange(weekCount + 1)}
      />
    </Row>
  );
  return (
    <ListCard>
      <ListRow
        title={formatCount(weekCount, 'week')}
        subtitle="Program length"
        accessory={buttons}
      />
    </ListCard>
  );
}

import range from 'lodash/range';
import { useState } from 'react';
import { Button, ChipSelect, Sheet, Text } from '../../../shared/components';
import { formatCount } from '../../../shared/utils/numbers';

/** Asks which weeks receive a copy of `week`, and calls `onCopy(targetWeeks)`. */
export function CopyWeekSheet({ week, weekCount, onCopy, onClose }) {
  const [targetWeeks, setTargetWeeks] = useState([]);
  const otherWeeks = range(1, weekCount + 1).filter((other) => other !== week);
  const hasTargets = targetWeeks.length > 0;

  return (
    <Sheet
      title={`Copy week ${week}`}
      pinnedButton={
        <Button
          label={hasTargets ? `Copy to ${formatCount(targetWeeks.length, 'week')}` : 'Copy'}
          isDisabled={!hasTargets}
          onPress={() => onCopy(targetWeeks)}
        />
      }
      onClose={onClose}
    >
      <Text>It replaces the weeks you choose. Finished days stay as they are.</Text>
      <ChipSelect
        label="Weeks to replace"
        options={otherWeeks.map((value) => ({ value, label: `Week ${value}` }))}
        values={targetWeeks}
        onChange={setTargetWeeks}
      />
      {week < weekCount && (
        <Button
          label="Select all later weeks"
          variant="plain"
          onPress={() => setTargetWeeks(range(week + 1, weekCount + 1))}
        />
      )}
    </Sheet>
  );
}

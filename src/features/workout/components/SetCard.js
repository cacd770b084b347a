import ChevronDown from 'lucide-react-native/icons/chevron-down';
import List from 'lucide-react-native/icons/list';
import Settings2 from 'lucide-react-native/icons/settings-2';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { StyleSheet } from 'react-native';
import { Card, IconButton, Row, Stack, Text, Touchable } from '../../../shared/components';
import { colors, radius, sizes, spacing } from '../../../shared/theme';
import { formatFormCheck, formatSet, SetFields } from '../../sessions';
import { useWorkoutStore } from '../hooks/useWorkoutStore';
import { formatSetPosition } from '../utils/labels';
import { hasDraft, isCompleted, isPending } from '../utils/selectors';
import { changeDraft } from '../utils/setTransitions';
import { PlateDiagram } from './PlateDiagram';

const MAX_HEADLINE_LENGTH = 18;
const LOAD_CAPTIONS = {
  per_dumbbell: 'Weight is per dumbbell',
  added: 'Weight is added to your body weight',
  assistance: 'Weight is assistance: less is harder',
};

function describeReference({ set, item, targetText, lastSet, exercise, units }) {
  const rpeText = item.rpeTarget ? ` @ ${item.rpeTarget}` : '';
  return [
    set.type === 'working' && targetText && `Target ${targetText}${rpeText}`,
    set.type === 'failure' && 'As many as you can',
    lastSet && `Last ${formatSet({ ...lastSet, rpe: null }, exercise, units)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function getCaption({ set, values, reason }) {
  if (isCompleted(set) && hasDraft(set)) {
    return { text: 'Tap Save set to keep this change', color: colors.amber };
  }
  const formCheckText = formatFormCheck(values);
  if (formCheckText) return { text: formCheckText, color: colors.green };
  if (isCompleted(set))
    return { text: 'Logged. Change a value to correct it', color: colors.green };
  return { text: isPending(set) ? reason : 'Skipped. Tap Done to log it after all' };
}

function SetCardToolbar({ resolvedSet: { set, item }, accent, onOpenSheet }) {
  const iconProps = { color: colors.textSecondary, isPlain: true };
  const position = formatSetPosition(set, item);
  return (
    <Row gap="none" justify="space-between" style={styles.toolbar}>
      <IconButton icon={List} label="All sets" onPress={() => onOpenSheet('sets')} {...iconProps} />
      <Touchable
        label={`${position}, change set type`}
        onPress={() => onOpenSheet('setType')}
        style={styles.position}
      >
        <Text variant="label" color={accent}>
          {position}
        </Text>
        <ChevronDown size={14} color={accent} />
      </Touchable>
      <IconButton
        icon={Settings2}
        label="Exercise options"
        onPress={() => onOpenSheet('exerciseMenu')}
        {...iconProps}
      />
    </Row>
  );
}

function SetCardHeading({ resolvedSet, isCompact }) {
  const { exercise } = resolvedSet;
  const reference = describeReference(resolvedSet);
  const caption = getCaption(resolvedSet);
  return (
    <Stack gap="none">
      <Text
        variant={isCompact || exercise.name.length > MAX_HEADLINE_LENGTH ? 'heading' : 'headline'}
        role="heading"
        aria-level={2}
        align="center"
        numberOfLines={2}
      >
        {exercise.name}
      </Text>
      {Boolean(reference) && (
        <Text variant="metric" color={colors.textSecondary} align="center">
          {reference}
        </Text>
      )}
      <Text variant="caption" color={caption.color} align="center">
        {caption.text}
      </Text>
    </Stack>
  );
}

/** @param props.resolvedSet A result of `resolveSet`. */
export function SetCard({ resolvedSet, accent, hasRestEnded, isCompact, onOpenSheet }) {
  const { applyTransition } = useWorkoutStore();
  const { set, item, exercise, fields, baseValues, values, loading, note } = resolvedSet;
  const openItemSheet = (name) => onOpenSheet({ name, itemId: item.id });
  const loadCaption = LOAD_CAPTIONS[exercise.loadType];

  return (
    <Card style={[styles.card, isCompact && styles.compactCard, hasRestEnded && styles.restEnded]}>
      <SetCardToolbar resolvedSet={resolvedSet} accent={accent} onOpenSheet={openItemSheet} />
      <Stack gap="sm">
        <SetCardHeading resolvedSet={resolvedSet} isCompact={isCompact} />
        <SetFields
          fields={fields}
          baseValues={baseValues}
          draft={set.draft}
          targetRpe={set.type === 'working' ? item.rpeTarget : null}
          onChange={(changes) => applyTransition(changeDraft, set.id, changes)}
        />
        {loadCaption && !isCompact && (
          <Text variant="caption" align="center">
            {loadCaption}
          </Text>
        )}
      </Stack>
      {loading.plates && (
        <PlateDiagram
          weightKg={values.weightKg}
          loading={loading}
          onPress={() => openItemSheet('plates')}
        />
      )}
      {Boolean(note) && (
        <Touchable
          label={`Note: ${note}`}
          onPress={() => openItemSheet('note')}
          style={styles.note}
        >
          <StickyNote size={16} color={colors.amber} />
          <Text
            variant="caption"
            color={colors.textPrimary}
            numberOfLines={2}
            style={styles.noteText}
          >
            {note}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    paddingTop: spacing.xs,
    borderRadius: radius.sheet,
  },
  compactCard: { gap: 0, paddingTop: 0, marginBottom: -spacing.xs },
  restEnded: { borderColor: colors.green },
  toolbar: { zIndex: 1, marginBottom: -spacing.md + 2, marginHorizontal: -spacing.xs },
  position: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  note: {
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  noteText: { flexShrink: 1 },
});

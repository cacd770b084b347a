import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Timer from 'lucide-react-native/icons/timer';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Chip, Row, showToast } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { toSetDraft } from '../../sessions';
import { useTier } from '../../subscription';
import { useWorkoutStore } from '../hooks/useWorkoutStore';
import { buildCompletion } from '../utils/resolveItem';
import { isCompleted, isPending } from '../utils/selectors';
import { addSet, reopenSet, skipSet } from '../utils/setTransitions';
import { startCountdown } from '../utils/timerTransitions';

// Below this window width, three chips fit in one row only without their icons.
const MIN_WIDTH_FOR_ICONS = 375;

/** The secondary actions under the set card. */
export function SetActions({ resolvedSet }) {
  const navigation = useNavigation();
  const { isPro } = useTier();
  const { width } = useWindowDimensions();
  const { applyTransition } = useWorkoutStore();
  const { set, item, exercise, fields, values, isValid } = resolvedSet;
  const isOpen = !isCompleted(set);

  function openFormCheck() {
    if (isPro) navigation.navigate('FormCheck', { setId: set.id, exerciseId: exercise.id });
    else navigation.navigate('Paywall', { feature: 'form_check' });
  }

  function startTimedSet() {
    Keyboard.dismiss();
    if (values.durationSec)
      applyTransition(startCountdown, buildCompletion(resolvedSet), Date.now());
    else showToast({ message: 'Enter a time to count down from', isError: true });
  }

  function undoSet() {
    applyTransition(reopenSet, set.id, isOpen ? set.draft : toSetDraft(fields, values));
  }

  const actions = [
    isOpen &&
      exercise.formCheckEligible && {
        label: 'Form check',
        icon: ScanEye,
        iconColor: isPro ? undefined : colors.violet,
        onPress: openFormCheck,
      },
    isOpen &&
      fields.some(({ isClock }) => isClock) && {
        label: 'Start timer',
        icon: Timer,
        isDisabled: !isValid,
        onPress: startTimedSet,
      },
    { label: 'Add set', icon: Plus, onPress: () => applyTransition(addSet, item.id, randomUUID()) },
    isPending(set)
      ? { label: 'Skip', icon: SkipForward, onPress: () => applyTransition(skipSet, set.id) }
      : { label: isOpen ? 'Undo skip' : 'Undo set', icon: Undo2, onPress: undoSet },
  ];

  return (
    <Row gap="sm" justify="center" canWrap>
      {actions.filter(Boolean).map(({ icon, ...action }) => (
        <Chip key={action.label} icon={width >= MIN_WIDTH_FOR_ICONS && icon} {...action} />
      ))}
    </Row>
  );
}

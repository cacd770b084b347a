import { useIsFocused } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import {
  ConfirmSheet,
  DetailHeader,
  IconButton,
  ListCard,
  MedicalAdviceNotice,
  Screen,
  SectionHeader,
  SwitchRow,
} from '../../../shared/components';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';
import { useAccount } from '../../auth';
import { DesignSummary } from './DesignSummary';
import { DesignWeeks } from './DesignWeeks';
import { ReasoningCard } from './ReasoningCard';
import { SaveDesignButton } from './SaveDesignButton';

export function DesignPreview({
  design,
  shouldActivate,
  onChangeActivation,
  onSwap,
  onRegenerate,
  onBack,
}) {
  const { role } = useAccount();
  const [blockedAction, setBlockedAction] = useState(null);

  function guardSwaps(action) {
    if (design.hasSwaps) setBlockedAction({ onConfirm: action });
    else action();
  }

  useHardwareBack(() => guardSwaps(onBack), useIsFocused());

  const header = (
    <DetailHeader title="Preview" backLabel="Change answers" onBack={() => guardSwaps(onBack)}>
      <IconButton
        icon={RefreshCw}
        label="Design another version"
        onPress={() => guardSwaps(onRegenerate)}
      />
    </DetailHeader>
  );
  const footer = (
    <SaveDesignButton design={{ ...design, status: shouldActivate ? 'active' : 'archived' }} />
  );

  return (
    <Screen header={header} footer={footer}>
      <DesignSummary design={design} />
      {role === 'coach' && (
        <ListCard>
          <SwitchRow
            title="Make it my active program"
            subtitle="Turn this off for a client's program"
            isOn={shouldActivate}
            onChange={onChangeActivation}
          />
        </ListCard>
      )}
      <DesignWeeks design={design} onSwap={onSwap} />
      <SectionHeader title="Why this plan" />
      <ReasoningCard reasoning={design.reasoning} />
      <MedicalAdviceNotice />
      {blockedAction && (
        <ConfirmSheet
          title="Discard your swaps?"
          message="A new version won't have the exercises you swapped in."
          confirmLabel="Discard swaps"
          cancelLabel="Keep this version"
          onConfirm={blockedAction.onConfirm}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}

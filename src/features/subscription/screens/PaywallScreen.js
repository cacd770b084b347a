import Crown from 'lucide-react-native/icons/crown';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import {
  Button,
  DetailHeader,
  ErrorNotice,
  IconTile,
  Notice,
  OfflineNotice,
  Screen,
  SegmentedControl,
  showToast,
  Stack,
  Text,
} from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { PlanComparison } from '../components/PlanComparison';
import { useBillingAction } from '../hooks/useBillingAction';
import { useTier } from '../hooks/useTier';
import { describeBillingResult, getPitch, PLAN_OPTIONS } from '../utils/paywallContent';

/** With `params.feature`, it leads with that feature and returns to it once the user has Pro. */
export function PaywallScreen({ navigation, route }) {
  const feature = route.params?.feature;
  const { isPro } = useTier();
  const [plan, setPlan] = useState('yearly');
  const { mutate, data: result, error, isPending } = useBillingAction();
  const pitch = getPitch(feature);

  function returnToFeature({ tier }) {
    if (!feature || tier !== 'pro') return;
    showToast({ message: 'Tercet Pro is active' });
    navigation.goBack();
  }

  const runAction = (action) => mutate({ action, plan }, { onSuccess: returnToFeature });

  const footer = (
    <>
      <ErrorNotice error={error} />
      {result && (
        <Notice
          role="status"
          color={result.status === 'failed' ? colors.red : colors.violet}
          message={describeBillingResult(result)}
        />
      )}
      {!isPro && (
        <SegmentedControl
          label="Billing period"
          options={PLAN_OPTIONS}
          value={plan}
          onChange={setPlan}
        />
      )}
      {isPro ? (
        <Button
          label="Manage subscription"
          variant="outline"
          isLoading={isPending}
          onPress={() => runAction('manage')}
        />
      ) : (
        <Button
          label="Upgrade to Pro"
          color={colors.violet}
          isLoading={isPending}
          onPress={() => runAction('purchase')}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<DetailHeader title="Tercet Pro" backIcon={X} backLabel="Close" />}
      footer={footer}
    >
      <Stack gap="sm" align="center">
        <IconTile icon={Crown} color={colors.violet} size={60} />
        <Text variant="headline" align="center">
          {isPro ? "You're on Pro" : pitch.title}
        </Text>
        <Text align="center">{pitch.message}</Text>
      </Stack>
      <OfflineNotice message="You're offline. Changing your plan needs a connection." />
      <PlanComparison highlightedFeature={feature} />
      {!isPro && (
        <>
          <Text variant="caption" align="center">
            You see the price before you pay. Cancel any time and keep everything you saved.
          </Text>
          <Button
            label="Restore purchases"
            variant="plain"
            isDisabled={isPending}
            onPress={() => runAction('restore')}
          />
        </>
      )}
    </Screen>
  );
}

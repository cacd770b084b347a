import { useQuery } from '@tanstack/react-query';
import MailX from 'lucide-react-native/icons/mail-x';
import X from 'lucide-react-native/icons/x';
import {
  Button,
  DetailHeader,
  EmptyState,
  ErrorNotice,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { Avatar } from '../components/Avatar';
import { QueryFallback } from '../components/QueryFallback';
import { SharingSummary } from '../components/SharingSummary';
import { useAcceptInvite, useInvitePreviewQuery } from '../hooks/useInvites';
import { ACCEPT_INVITE_MESSAGES } from '../utils/errorMessages';

function InviteFallback({ query, onEnterCode }) {
  const refusalMessage = ACCEPT_INVITE_MESSAGES[query.error?.code];

  if (!refusalMessage)
    return <QueryFallback query={query} title="Couldn't load the invite" heights={[64, 240, 80]} />;
  return (
    <EmptyState
      icon={MailX}
      color={colors.amber}
      title="This invite can't be used"
      message={refusalMessage}
    >
      <Button label="Enter another code" variant="outline" isCompact onPress={onEnterCode} />
    </EmptyState>
  );
}

export function CoachInviteScreen({ navigation, route }) {
  const { inviteCode } = route.params;
  const buildPreviewQuery = useInvitePreviewQuery();
  const query = useQuery(buildPreviewQuery(inviteCode));
  const { mutate: acceptInvite, isPending, error } = useAcceptInvite();
  const coach = query.data;
  const header = <DetailHeader title="Coaching invite" backIcon={X} backLabel="Not now" />;

  if (!coach) {
    return (
      <Screen header={header}>
        <InviteFallback query={query} onEnterCode={() => navigation.replace('InviteCode')} />
      </Screen>
    );
  }

  const openInbox = (link) => navigation.popTo('CoachInbox', { linkId: link.id });
  const footer = (
    <>
      <ErrorNotice error={error} messagesByCode={ACCEPT_INVITE_MESSAGES} />
      <Button
        label="Accept invite"
        isLoading={isPending}
        onPress={() => acceptInvite(inviteCode, { onSuccess: openInbox })}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Row gap="lg">
        <Avatar name={coach.name} />
        <Stack gap="none" isFlexible>
          <Text variant="heading">{coach.name}</Text>
          <Text>would like to coach you</Text>
          <Text variant="caption">{coach.email}</Text>
        </Stack>
      </Row>
      <SharingSummary />
      <Text variant="caption" align="center">
        You can end their access at any time.
      </Text>
    </Screen>
  );
}

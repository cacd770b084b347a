import { useNavigation } from '@react-navigation/native';
import { DetailHeader, Screen } from '../../../shared/components';
import { ClientGate } from '../components/client-detail/ClientGate';
import { LinkThread } from '../components/thread/LinkThread';
import { useClientCheckIns } from '../hooks/useClientCheckIns';
import { usePolling } from '../hooks/useRefetch';

const CHECK_IN_POLL_INTERVAL_MS = 15_000;

function ClientThread({ client }) {
  const navigation = useNavigation();
  const { data: checkIns } = useClientCheckIns(client, usePolling(CHECK_IN_POLL_INTERVAL_MS));
  const openSession = ({ sessionId }) =>
    navigation.navigate('ClientSession', { linkId: client.linkId, sessionId });

  return (
    <Screen header={<DetailHeader title={client.name} />} isScrollable={false}>
      <LinkThread link={client} checkIns={checkIns} onOpenSession={openSession} />
    </Screen>
  );
}

export function ClientThreadScreen({ route }) {
  return <ClientGate component={ClientThread} {...route.params} />;
}

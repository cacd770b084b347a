import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import {
  Button,
  DetailHeader,
  OfflineNotice,
  Screen,
  SegmentedControl,
} from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { formatCount } from '../../../shared/utils/numbers';
import { ClientCheckIns } from '../components/client-detail/ClientCheckIns';
import { ClientGate } from '../components/client-detail/ClientGate';
import { ClientProgramCard } from '../components/client-detail/ClientProgramCard';
import { ClientReadinessCard } from '../components/client-detail/ClientReadinessCard';
import { ClientSessions } from '../components/client-detail/ClientSessions';
import { AttentionReasons } from '../components/client-list/AttentionReasons';
import { LinkMenu } from '../components/LinkMenu';
import { getWeekAdherence, listAttentionReasons } from '../utils/attention';
import { formatWeekAdherence } from '../utils/formatting';

const SECTION_OPTIONS = [
  { value: 'overview', label: 'Overview' },
  { value: 'sessions', label: 'Workouts' },
  { value: 'checkIns', label: 'Check-ins' },
];

function ClientDetail({ client }) {
  const { linkId, name, unreadCount, unreadCheckInId } = client;
  const { navigate } = useNavigation();
  const today = useToday();
  const [section, setSection] = useState(unreadCheckInId ? 'checkIns' : 'overview');

  const header = (
    <DetailHeader title={name} metric={formatWeekAdherence(getWeekAdherence(client, today))}>
      <LinkMenu
        link={client}
        actions={[
          {
            label: 'Assign a program',
            icon: ClipboardList,
            onPress: () => navigate('AssignProgram', { linkId }),
          },
        ]}
        endMessage={`You'll no longer see the training, check-ins or messages of ${name}. They keep the programs you gave them.`}
      />
    </DetailHeader>
  );
  const footer = (
    <Button
      label={unreadCount > 0 ? `Read ${formatCount(unreadCount, 'message')}` : 'Message'}
      icon={MessageCircle}
      onPress={() => navigate('ClientThread', { linkId })}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <OfflineNotice message="You're offline. This may be out of date." />
      <AttentionReasons reasons={listAttentionReasons(client, today)} />
      <SegmentedControl
        label="Section"
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
      />
      {section === 'overview' && (
        <>
          <ClientReadinessCard linkId={linkId} today={today} />
          <ClientProgramCard linkId={linkId} />
        </>
      )}
      {section === 'sessions' && <ClientSessions linkId={linkId} today={today} />}
      {section === 'checkIns' && <ClientCheckIns client={client} today={today} />}
    </Screen>
  );
}

export function ClientDetailScreen({ route }) {
  return <ClientGate component={ClientDetail} {...route.params} />;
}

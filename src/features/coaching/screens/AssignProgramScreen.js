import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import {
  DetailHeader,
  ListCard,
  ListRow,
  Notice,
  OfflineNotice,
  Screen,
  SectionHeader,
  showToast,
  Skeleton,
} from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { useRecords } from '../../../storage';
import { formatSchedule } from '../../programs';
import { AssignmentSheet } from '../components/client-detail/AssignmentSheet';
import { ClientGate } from '../components/client-detail/ClientGate';

// A program that is written for a client must not replace the coach's own.
const NEW_PROGRAM_PARAMS = { isForClient: true };

function OwnPrograms({ onSelect }) {
  const { data: programs } = useRecords('programs');

  if (!programs) return <Skeleton heights={[130]} />;
  if (programs.length === 0)
    return <Notice message="You have no programs yet. Make one below, then choose it here." />;
  return (
    <ListCard>
      {orderBy(programs, 'createdAt', 'desc').map((program) => (
        <ListRow
          key={program.id}
          icon={ClipboardList}
          iconColor={colors.green}
          title={program.title}
          metric={formatSchedule(program)}
          onPress={() => onSelect(program)}
        />
      ))}
    </ListCard>
  );
}

function ProgramAssignment({ client }) {
  const navigation = useNavigation();
  const [selectedProgram, setSelectedProgram] = useState(null);

  function finishAssignment() {
    setSelectedProgram(null);
    navigation.goBack();
    showToast({ message: 'Program assigned' });
  }

  return (
    <Screen header={<DetailHeader title="Assign a program" subtitle={client.name} />}>
      <OfflineNotice message="You're offline. Assigning a program needs a connection." />
      <SectionHeader title="Your programs" />
      <OwnPrograms onSelect={setSelectedProgram} />
      <SectionHeader title="Make a new one" />
      <ListCard>
        <ListRow
          icon={Pencil}
          iconColor={colors.blue}
          title="Build it yourself"
          subtitle="Choose every exercise, set and rep"
          onPress={() => navigation.navigate('ProgramEditor', NEW_PROGRAM_PARAMS)}
        />
        <ListRow
          icon={Sparkles}
          iconColor={colors.violet}
          title="Use the designer"
          subtitle="Start from a goal and equipment"
          onPress={() => navigation.navigate('ProgramDesigner', NEW_PROGRAM_PARAMS)}
        />
      </ListCard>
      {selectedProgram && (
        <AssignmentSheet
          client={client}
          program={selectedProgram}
          onAssigned={finishAssignment}
          onClose={() => setSelectedProgram(null)}
        />
      )}
    </Screen>
  );
}

export function AssignProgramScreen({ route }) {
  return <ClientGate component={ProgramAssignment} {...route.params} />;
}

import orderBy from 'lodash/orderBy';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import { Fragment } from 'react';
import {
  DetailHeader,
  IconButton,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  Skeleton,
} from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { useRecords } from '../../../storage';
import { NoProgramState } from '../components/NoProgramState';
import { formatOrigin, formatSchedule } from '../utils/formatting';

const SECTIONS = [
  { status: 'active', title: 'Active', color: colors.green },
  { status: 'archived', title: 'Saved and archived', color: colors.textSecondary },
];
const ICONS_BY_SOURCE = { manual: ClipboardList, ai: Sparkles, coach: UserRound };

function ProgramSections({ onSelect }) {
  const { data: programs } = useRecords('programs');
  if (!programs) return <Skeleton heights={[84, 84, 84]} />;
  if (programs.length === 0) return <NoProgramState title="No programs yet" />;

  return SECTIONS.map(({ status, title, color }) => {
    const sectionPrograms = programs.filter((program) => program.status === status);
    if (sectionPrograms.length === 0) return null;
    return (
      <Fragment key={status}>
        <SectionHeader title={title} />
        <ListCard>
          {orderBy(sectionPrograms, 'createdAt', 'desc').map((program) => (
            <ListRow
              key={program.id}
              icon={ICONS_BY_SOURCE[program.source]}
              iconColor={color}
              title={program.title}
              subtitle={formatOrigin(program)}
              metric={formatSchedule(program)}
              onPress={() => onSelect(program)}
            />
          ))}
        </ListCard>
      </Fragment>
    );
  });
}

export function ProgramsScreen({ navigation }) {
  const header = (
    <DetailHeader title="Programs">
      <IconButton
        icon={Plus}
        label="New program"
        onPress={() => navigation.navigate('ProgramEditor')}
      />
    </DetailHeader>
  );
  return (
    <Screen header={header}>
      <ProgramSections
        onSelect={({ id }) => navigation.navigate('ProgramDetail', { programId: id })}
      />
    </Screen>
  );
}

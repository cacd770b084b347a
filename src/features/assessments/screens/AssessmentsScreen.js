import {
  DetailHeader,
  ListCard,
  Notice,
  Screen,
  SectionHeader,
  Skeleton,
} from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { AssessmentRow } from '../components/AssessmentRow';
import { useAssessments } from '../hooks/useAssessments';

const HEALTH_TYPES = ['intake', 'hlc'];
const UNVALIDATED_TYPES = ['metabolic', 'dosha', 'tcm'];

function AssessmentList() {
  const today = useToday();
  const { data: assessmentsByType } = useAssessments();
  if (!assessmentsByType) return <Skeleton heights={[200, 280]} />;

  const renderRow = (type) => (
    <AssessmentRow
      key={type}
      type={type}
      latestAssessment={assessmentsByType[type]?.[0]}
      today={today}
    />
  );

  return (
    <>
      <SectionHeader title="Health and habits" />
      <ListCard>{HEALTH_TYPES.map(renderRow)}</ListCard>
      <SectionHeader title="For reflection" />
      <ListCard>{UNVALIDATED_TYPES.map(renderRow)}</ListCard>
      <Notice message="These three are traditional or unvalidated frameworks. No result changes your targets or replaces a doctor." />
    </>
  );
}

export function AssessmentsScreen() {
  return (
    <Screen header={<DetailHeader title="Assessments" />}>
      <AssessmentList />
    </Screen>
  );
}

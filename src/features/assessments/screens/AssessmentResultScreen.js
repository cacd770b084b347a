import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Trash from 'lucide-react-native/icons/trash';
import {
  Button,
  DetailHeader,
  EmptyState,
  IconButton,
  OptionList,
  Screen,
  SectionHeader,
  Skeleton,
} from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { useRecordWriter } from '../../../storage';
import { ResultDetails } from '../components/ResultDetails';
import { useAssessments } from '../hooks/useAssessments';
import { useDraftAnswers } from '../hooks/useDraftAnswers';
import { formatTakenAt } from '../formatTakenAt';
import { QUESTIONNAIRES } from '../utils/questionnaires';

/** Shows the assessment `assessmentId`, or the latest of `type`. */
export function AssessmentResultScreen({ navigation, route }) {
  const { type, assessmentId } = route.params;
  const questionnaire = QUESTIONNAIRES[type];
  const today = useToday();
  const { deleteRecord } = useRecordWriter();
  const { answerCount } = useDraftAnswers(type);
  const { data: assessmentsByType, isPending } = useAssessments();
  const assessments = assessmentsByType?.[type] ?? [];
  const assessment = assessments.find(({ id }) => id === assessmentId) ?? assessments[0];

  const historyOptions = assessments.map((other) => ({
    value: other.id,
    label: questionnaire.describeResult(other.result).title,
    description:
      formatTakenAt(other, today) +
      (other.version === questionnaire.version ? '' : ' · Earlier questions'),
  }));
  const header = (
    <DetailHeader title={questionnaire.title}>
      {assessment && (
        <IconButton
          icon={Trash}
          label="Delete result"
          onPress={() =>
            deleteRecord('assessmentResults', assessment, { undoMessage: 'Result deleted' })
          }
        />
      )}
    </DetailHeader>
  );
  const footer = (
    <Button
      label={answerCount > 0 ? 'Continue answering' : 'Take again'}
      variant="outline"
      onPress={() => navigation.navigate('Questionnaire', { type })}
    />
  );

  // The key scrolls to the top and clears the comparison when another result is selected.
  return (
    <Screen key={assessment?.id} header={header} footer={footer}>
      {isPending && <Skeleton heights={[140, 360]} />}
      {!isPending && !assessment && (
        <EmptyState
          icon={ClipboardList}
          color={questionnaire.color}
          title="No results"
          message="Answer the questions to get a new one."
        />
      )}
      {assessment && (
        <ResultDetails
          questionnaire={questionnaire}
          assessment={assessment}
          assessments={assessments}
          today={today}
        />
      )}
      {assessments.length > 1 && (
        <>
          <SectionHeader title="All results" />
          <OptionList
            label="All results"
            options={historyOptions}
            value={assessment.id}
            onChange={(id) => navigation.setParams({ assessmentId: id })}
          />
        </>
      )}
    </Screen>
  );
}

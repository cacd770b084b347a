import { DetailHeader, Screen, Skeleton } from '../../../shared/components';
import { useRecordWriter } from '../../../storage';
import { QuestionStepper } from '../components/QuestionStepper';
import { useDraftAnswers } from '../hooks/useDraftAnswers';
import { QUESTIONNAIRES } from '../utils/questionnaires';

export function QuestionnaireScreen({ navigation, route }) {
  const { type } = route.params;
  const questionnaire = QUESTIONNAIRES[type];
  const { answers, setAnswers, isPending } = useDraftAnswers(type);
  const { saveRecord } = useRecordWriter();

  async function saveAssessment() {
    const assessment = await saveRecord('assessmentResults', {
      type,
      version: questionnaire.version,
      answers,
      result: questionnaire.scoreAnswers(answers),
      takenAt: new Date().toISOString(),
    });
    if (!assessment) return;
    navigation.popTo('AssessmentResult', { type, assessmentId: assessment.id });
    await setAnswers(null);
  }

  if (isPending) {
    return (
      <Screen header={<DetailHeader title={questionnaire.title} />}>
        <Skeleton heights={[160, 56, 56]} />
      </Screen>
    );
  }
  return (
    <QuestionStepper
      questionnaire={questionnaire}
      answers={answers}
      onChangeAnswers={setAnswers}
      onFinish={saveAssessment}
    />
  );
}

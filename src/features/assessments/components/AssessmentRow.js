import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import Leaf from 'lucide-react-native/icons/leaf';
import Orbit from 'lucide-react-native/icons/orbit';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Utensils from 'lucide-react-native/icons/utensils';
import { ListRow } from '../../../shared/components';
import { formatRelativeDay, getLocalDay } from '../../../shared/utils/days';
import { useDraftAnswers } from '../hooks/useDraftAnswers';
import { QUESTIONNAIRES } from '../utils/questionnaires';

const ICONS = { intake: Stethoscope, hlc: Leaf, metabolic: Utensils, dosha: Flame, tcm: Orbit };

/** Opens the `latestAssessment` of `type`, or the questionnaire when there is none. */
export function AssessmentRow({ type, latestAssessment, today }) {
  const navigation = useNavigation();
  const { answerCount } = useDraftAnswers(type);
  const { title, summary, color, questions, describeResult } = QUESTIONNAIRES[type];

  function describeStatus() {
    if (answerCount > 0) return `${answerCount} of ${questions.length} answered`;
    if (!latestAssessment) return `${questions.length} questions`;
    return formatRelativeDay(getLocalDay(latestAssessment.takenAt), today);
  }

  return (
    <ListRow
      icon={ICONS[type]}
      iconColor={color}
      title={title}
      subtitle={latestAssessment ? describeResult(latestAssessment.result).title : summary}
      metric={describeStatus()}
      onPress={() =>
        navigation.navigate(latestAssessment ? 'AssessmentResult' : 'Questionnaire', { type })
      }
    />
  );
}

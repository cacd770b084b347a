import { useLocalValue } from '../../../storage';
import { QUESTIONNAIRES } from '../utils/questionnaires';

const NO_ANSWERS = {};

/** The unsaved answers to the current version of the questionnaire `type`, by question id. */
export function useDraftAnswers(type) {
  const name = `assessmentDraft/${type}/${QUESTIONNAIRES[type].version}`;
  const { value: answers, setValue: setAnswers, isPending } = useLocalValue(name, NO_ANSWERS);
  return { answers, answerCount: Object.keys(answers).length, setAnswers, isPending };
}

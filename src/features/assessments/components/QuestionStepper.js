import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import {
  Button,
  DetailHeader,
  IconButton,
  OptionList,
  ProgressBar,
  Row,
  Screen,
  showToast,
  Stack,
  Text,
} from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import { useQuestionIndex } from '../hooks/useQuestionIndex';

/** Shows one question at a time, starting at the first that has no entry in `answers`. */
export function QuestionStepper({ questionnaire, answers, onChangeAnswers, onFinish }) {
  const { title, instruction, color, questions } = questionnaire;
  const lastIndex = questions.length - 1;
  const unansweredIndex = questions.findIndex(({ id }) => !(id in answers));
  const isComplete = unansweredIndex === -1;
  const { index, moveToIndex, advanceAfterDelay } = useQuestionIndex(
    isComplete ? lastIndex : unansweredIndex,
  );
  const scrollRef = useRef(null);
  const { id, text, options } = questions[index];

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  function selectAnswer(value) {
    onChangeAnswers({ ...answers, [id]: value });
    if (index < lastIndex) advanceAfterDelay();
  }

  function replaceDraft(nextAnswers, nextIndex) {
    onChangeAnswers(nextAnswers);
    moveToIndex(nextIndex);
  }

  function clearAnswers() {
    replaceDraft({}, 0);
    showToast({ message: 'Answers cleared', onUndo: () => replaceDraft(answers, index) });
  }

  const header = (
    <DetailHeader
      title={title}
      metric={`${index + 1} of ${questions.length}`}
      backIcon={X}
      backLabel="Finish later"
    >
      {unansweredIndex !== 0 && (
        <IconButton icon={RotateCcw} label="Start over" onPress={clearAnswers} />
      )}
    </DetailHeader>
  );
  const footer = (
    <Row gap="sm">
      <Button
        label="Back"
        variant="outline"
        isDisabled={index === 0}
        onPress={() => moveToIndex(index - 1)}
        style={styles.backButton}
      />
      {index === lastIndex ? (
        <Button
          label="See result"
          color={color}
          isDisabled={!isComplete}
          onPress={onFinish}
          style={styles.forwardButton}
        />
      ) : (
        <Button
          label="Next"
          isDisabled={!(id in answers)}
          onPress={() => moveToIndex(index + 1)}
          style={styles.forwardButton}
        />
      )}
    </Row>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <ProgressBar label="Progress" progress={(index + 1) / questions.length} color={color} />
      <Stack gap="sm" justify="center" style={styles.question}>
        <Text variant="caption">{instruction}</Text>
        <Text variant="heading" role="heading">
          {text}
        </Text>
      </Stack>
      <OptionList
        label={text}
        options={options}
        value={answers[id]}
        color={color}
        onChange={selectAnswer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The question takes the spare height, so the options stay under the thumb on every step.
  question: { flexGrow: 1, paddingVertical: spacing.xs },
  backButton: { flex: 1 },
  forwardButton: { flex: 2 },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiscardGuard, Screen } from '../../../shared/components';
import { ChatComposer, ChatThread } from '../../../shared/components/chat';
import { spacing } from '../../../shared/theme';
import { LIMITS } from '../../../shared/utils/limits';
import { useAskCoach } from '../hooks/useAskCoach';
import { buildChatMessages } from '../utils/buildChatMessages';
import { ClearChatButton } from './ClearChatButton';
import { CoachHeader } from './CoachHeader';
import { ProposalCard } from './ProposalCard';
import { QuestionActions } from './QuestionActions';
import { SuggestedQuestions } from './SuggestedQuestions';

function renderCard({ proposalTurn }) {
  return proposalTurn && <ProposalCard turn={proposalTurn} />;
}

/** The thread of `turns`, newest first, with its composer. Other props pass to ChatThread. */
export function CoachConversation({ turns, ...pagingProps }) {
  const [draftText, setDraftText] = useState('');
  const { openQuestion, error, askQuestion, cancelQuestion } = useAskCoach();
  const { messages, openProposalTurn } = buildChatMessages(turns, openQuestion);

  function sendDraft(text) {
    setDraftText('');
    askQuestion(text);
  }

  function moveQuestionToDraft() {
    setDraftText(`${openQuestion.text}\n${draftText}`.trim());
    cancelQuestion();
  }

  const footer = openQuestion ? (
    <QuestionActions
      error={error}
      onRetry={() => askQuestion(openQuestion.text)}
      onCancel={moveQuestionToDraft}
    />
  ) : (
    openProposalTurn && (
      <View style={styles.openProposal}>
        <ProposalCard key={openProposalTurn.id} turn={openProposalTurn} canDismiss />
      </View>
    )
  );
  const header = (
    <CoachHeader>{turns.length > 0 && !openQuestion && <ClearChatButton />}</CoachHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <ChatThread
        messages={messages}
        renderCard={renderCard}
        isTyping={openQuestion !== null && !error}
        footer={footer}
        emptyState={<SuggestedQuestions onSelect={askQuestion} />}
        {...pagingProps}
      >
        <ChatComposer
          label="Ask your coach"
          text={draftText}
          onChangeText={setDraftText}
          onSend={sendDraft}
          isSendDisabled={openQuestion !== null}
          maxLength={LIMITS.chatQuestion.maxLength}
        />
      </ChatThread>
      <DiscardGuard
        hasUnsavedInput={draftText.trim() !== '' || openQuestion !== null}
        title="Discard your question?"
        message="The coach hasn't answered it yet."
        cancelLabel="Stay"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ openProposal: { marginBottom: spacing.lg } });

import { Button, FormField, Sheet, showToast } from '../../../../shared/components';
import { useIsOnline } from '../../../../shared/hooks/useIsOnline';
import { useSchemaForm } from '../../../../shared/hooks/useSchemaForm';
import { useQueueMessage } from '../../hooks/useQueueMessage';
import { feedbackSchema } from '../../utils/schemas';

export function FeedbackSheet({ linkId, session, onClose }) {
  const queueMessage = useQueueMessage(linkId);
  const isOnline = useIsOnline();
  const { control, handleSubmit, formState } = useSchemaForm(feedbackSchema, { body: '' });

  async function sendFeedback({ body }) {
    if (!(await queueMessage({ sessionId: session.id, body }))) return;
    onClose();
    showToast({ message: isOnline ? 'Feedback sent' : "Feedback will send when you're online" });
  }

  return (
    <Sheet
      label="Feedback on"
      title={session.title}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="body"
        label="Feedback"
        isLabelHidden
        placeholder="What went well, and what to change"
        multiline
      />
      <Button label="Send feedback" onPress={handleSubmit(sendFeedback)} />
    </Sheet>
  );
}

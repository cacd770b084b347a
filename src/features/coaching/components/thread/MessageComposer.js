import { useState } from 'react';
import { DiscardGuard } from '../../../../shared/components';
import { ChatComposer } from '../../../../shared/components/chat';
import { LIMITS } from '../../../../shared/utils/limits';
import { useQueueMessage } from '../../hooks/useQueueMessage';

export function MessageComposer({ linkId }) {
  const queueMessage = useQueueMessage(linkId);
  const [text, setText] = useState('');

  async function sendMessage(body) {
    // Clearing first keeps a second press from sending the message again.
    setText('');
    if (!(await queueMessage({ body }))) setText(body);
  }

  return (
    <>
      <ChatComposer
        label="Message"
        text={text}
        onChangeText={setText}
        onSend={sendMessage}
        maxLength={LIMITS.notes.maxLength}
      />
      <DiscardGuard
        hasUnsavedInput={text.trim() !== ''}
        title="Discard your message?"
        message="It hasn't been sent."
      />
    </>
  );
}

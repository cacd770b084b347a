import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { ConfirmSheet, ErrorNotice, IconButton } from '../../../shared/components';
import { useClearChat } from '../hooks/useChatTurns';

function ClearChatSheet({ onClose }) {
  const { mutate: clearChat, error } = useClearChat();
  return (
    <ConfirmSheet
      title="Clear this chat?"
      message="All messages are deleted for good. Changes you applied stay."
      confirmLabel="Delete messages"
      onConfirm={clearChat}
      onClose={onClose}
    >
      <ErrorNotice error={error} />
    </ConfirmSheet>
  );
}

/** Mount it only while the thread has messages: unmounting closes its sheet after a clear. */
export function ClearChatButton() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon={Trash2} label="Clear chat" onPress={() => setIsConfirming(true)} />
      {isConfirming && <ClearChatSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}

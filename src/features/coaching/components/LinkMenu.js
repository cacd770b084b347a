import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import {
  ConfirmSheet,
  ErrorNotice,
  IconButton,
  MenuSheet,
  showToast,
} from '../../../shared/components';
import { useEndLink } from '../hooks/useLinks';

function EndLinkSheet({ linkId, message, onClose }) {
  const navigation = useNavigation();
  const {
    mutate: endLink,
    isPending,
    error,
  } = useEndLink(linkId, {
    onEnded() {
      onClose();
      navigation.popToTop();
      showToast({ message: 'Coaching ended' });
    },
  });

  return (
    <ConfirmSheet
      title="End coaching?"
      message={message}
      confirmLabel="Yes, end it"
      onConfirm={() => !isPending && endLink()}
      onClose={onClose}
    >
      <ErrorNotice error={error} />
    </ConfirmSheet>
  );
}

/** The header menu of either side of `link`: its `actions`, then ending it after `endMessage`. */
export function LinkMenu({ link: { linkId, name }, actions, endMessage }) {
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const endAction = {
    label: 'End coaching',
    icon: Unlink,
    isDestructive: true,
    onPress: () => setOverlay('end'),
  };

  return (
    <>
      <IconButton icon={Ellipsis} label="Coaching options" onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && (
        <MenuSheet title={name} actions={[...actions, endAction]} onClose={closeOverlay} />
      )}
      {overlay === 'end' && (
        <EndLinkSheet linkId={linkId} message={endMessage} onClose={closeOverlay} />
      )}
    </>
  );
}

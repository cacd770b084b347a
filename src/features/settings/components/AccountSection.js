import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ListCard, ListRow, SectionHeader } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { ChangePasswordSheet, useAccount, VerifyEmailSheet } from '../../auth';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection() {
  const { isEmailVerified } = useAccount();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SectionHeader title="Account" />
      <ListCard>
        {isEmailVerified ? (
          <ListRow icon={MailCheck} iconColor={colors.green} title="E-mail verified" />
        ) : (
          <ListRow
            icon={MailCheck}
            iconColor={colors.amber}
            title="Verify e-mail"
            onPress={() => setOpenSheet('verifyEmail')}
          />
        )}
        <ListRow
          icon={KeyRound}
          title="Change password"
          onPress={() => setOpenSheet('changePassword')}
        />
        <ListRow icon={LogOut} title="Sign out" onPress={() => setOpenSheet('signOut')} />
        <ListRow
          icon={Trash}
          iconColor={colors.red}
          title="Delete account"
          titleColor={colors.red}
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </ListCard>
      {openSheet === 'verifyEmail' && (
        <VerifyEmailSheet onVerified={closeSheet} onClose={closeSheet} />
      )}
      {openSheet === 'changePassword' && <ChangePasswordSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}

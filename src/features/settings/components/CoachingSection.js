import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useApi } from '../../../api';
import {
  ErrorNotice,
  ListCard,
  ListRow,
  SectionHeader,
  SwitchRow,
} from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { useAccount, useRefreshAccount, VerifyEmailSheet } from '../../auth';

export function CoachingSection() {
  const api = useApi();
  const navigation = useNavigation();
  const { role, isEmailVerified } = useAccount();
  const refreshAccount = useRefreshAccount();
  const [isVerifying, setIsVerifying] = useState(false);
  const roleChange = useMutation({
    mutationFn: (newRole) => api.put('/profile/role', { role: newRole }),
    onSuccess: refreshAccount,
  });

  function setIsCoach(isCoach) {
    setIsVerifying(false);
    roleChange.mutate(isCoach ? 'coach' : 'athlete');
  }

  return (
    <>
      <SectionHeader title="Coaching" />
      <ListCard>
        <ListRow
          icon={MessageCircle}
          iconColor={colors.blue}
          title="Your coach"
          subtitle="Your inbox, or an invite code"
          onPress={() => navigation.navigate('CoachInbox')}
        />
        <SwitchRow
          icon={Users}
          iconColor={colors.blue}
          title="Coach others"
          subtitle="Adds the Coach tab"
          isOn={role === 'coach'}
          isDisabled={roleChange.isPending}
          onChange={(isOn) => (isOn && !isEmailVerified ? setIsVerifying(true) : setIsCoach(isOn))}
        />
      </ListCard>
      <ErrorNotice error={roleChange.error} />
      {isVerifying && (
        <VerifyEmailSheet
          reason="Clients see your address when you invite them, so coaching needs a verified one."
          onVerified={() => setIsCoach(true)}
          onClose={() => setIsVerifying(false)}
        />
      )}
    </>
  );
}

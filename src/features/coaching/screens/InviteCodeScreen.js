import { useQueryClient } from '@tanstack/react-query';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {
  Button,
  DetailHeader,
  FormField,
  ListCard,
  ListRow,
  PageHeading,
  Screen,
  SectionHeader,
} from '../../../shared/components';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { colors } from '../../../shared/theme';
import { getErrorMessage } from '../../../shared/utils/getErrorMessage';
import { useInvitePreviewQuery } from '../hooks/useInvites';
import { ACCEPT_INVITE_MESSAGES } from '../utils/errorMessages';
import { inviteCodeSchema } from '../utils/schemas';

export function InviteCodeScreen({ navigation }) {
  const queryClient = useQueryClient();
  const buildPreviewQuery = useInvitePreviewQuery();
  const { control, handleSubmit, setError } = useSchemaForm(inviteCodeSchema, { inviteCode: '' });

  const submitForm = handleSubmit(async ({ inviteCode }) => {
    try {
      await queryClient.fetchQuery(buildPreviewQuery(inviteCode));
      navigation.navigate('CoachInvite', { inviteCode });
    } catch (error) {
      setError('inviteCode', { message: getErrorMessage(error, ACCEPT_INVITE_MESSAGES) });
    }
  });

  return (
    <Screen header={<DetailHeader />} footer={<Button label="Continue" onPress={submitForm} />}>
      <PageHeading
        title="Join your coach"
        message="Enter the code from their invite. You'll see what is shared before you accept."
      />
      <FormField
        control={control}
        name="inviteCode"
        label="Invite code"
        hint="No code? Ask your coach to invite you by e-mail."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SectionHeader title="With a coach" />
      <ListCard>
        <ListRow icon={ClipboardList} iconColor={colors.green} title="Programs written for you" />
        <ListRow icon={MessageCircle} iconColor={colors.blue} title="Feedback on your workouts" />
        <ListRow icon={ClipboardCheck} iconColor={colors.teal} title="A check-in every week" />
      </ListCard>
    </Screen>
  );
}

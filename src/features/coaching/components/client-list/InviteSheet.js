import { Button, ErrorNotice, FormField, Sheet, Text } from '../../../../shared/components';
import { useSchemaForm } from '../../../../shared/hooks/useSchemaForm';
import { useSendInvite } from '../../hooks/useInvites';
import { SEND_INVITE_MESSAGES } from '../../utils/errorMessages';
import { inviteSchema } from '../../utils/schemas';

export function InviteSheet({ onClose }) {
  const { control, handleSubmit, formState } = useSchemaForm(inviteSchema, { email: '' });
  const { mutate: sendInvite, isPending, error } = useSendInvite({ onSent: onClose });
  const submitForm = handleSubmit((values) => sendInvite(values));

  return (
    <Sheet title="Invite a client" hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <Text>
        They get a link and a code that work for 7 days. Nothing is shared until they accept.
      </Text>
      <FormField
        control={control}
        name="email"
        label="Client's e-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} messagesByCode={SEND_INVITE_MESSAGES} />
      <Button label="Send invite" isLoading={isPending} onPress={submitForm} />
    </Sheet>
  );
}

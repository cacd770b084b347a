import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../../api';
import { Button, ErrorNotice, Sheet, Text } from '../../../shared/components';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { useAccount, useRefreshAccount } from '../hooks/useAccount';
import { useRequestCode } from '../hooks/useRequestCode';
import { codeFormSchema } from '../utils/schemas';
import { CodeField } from './credentialFields';

/**
 * Verifies the signed-in user's address. `reason` is a sentence on why another action needs it.
 * `onVerified` may return a promise that rejects.
 */
export function VerifyEmailSheet({ reason, onVerified, onClose }) {
  const api = useApi();
  const { email } = useAccount();
  const refreshAccount = useRefreshAccount();
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useSchemaForm(codeFormSchema, { code: '' });

  async function verifyEmail(body) {
    await api.post('/account/email-verification', body);
    await refreshAccount();
    await onVerified();
  }

  const verification = useMutation({ mutationFn: verifyEmail });
  const sendCode = () => requestCode.mutate({ email });

  return (
    <Sheet title="Verify your e-mail" hasUnsavedInput={requestCode.isSuccess} onClose={onClose}>
      {Boolean(reason) && <Text>{reason}</Text>}
      <Text>
        {requestCode.isSuccess ? `We sent a code to ${email}.` : `We'll send a code to ${email}.`}
      </Text>
      <ErrorNotice error={requestCode.error ?? verification.error} />
      {requestCode.isSuccess ? (
        <>
          <CodeField control={control} />
          <Button
            label="Verify"
            isLoading={verification.isPending}
            onPress={handleSubmit((values) => verification.mutate(values))}
          />
          <Button label="Send a new code" variant="plain" onPress={sendCode} />
        </>
      ) : (
        <Button label="Send code" isLoading={requestCode.isPending} onPress={sendCode} />
      )}
    </Sheet>
  );
}

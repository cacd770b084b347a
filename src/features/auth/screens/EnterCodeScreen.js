import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../../api';
import {
  Button,
  DetailHeader,
  ErrorNotice,
  PageHeading,
  Screen,
  showToast,
} from '../../../shared/components';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { CodeField } from '../components/credentialFields';
import { useAuthActions } from '../hooks/useAuthState';
import { useRequestCode } from '../hooks/useRequestCode';
import { codeFormSchema } from '../utils/schemas';

export function EnterCodeScreen({ route }) {
  const { email, isPasswordReset } = route.params;
  const api = useApi();
  const { signIn } = useAuthActions();
  const { control, handleSubmit } = useSchemaForm(codeFormSchema, { code: '' });
  const requestCode = useRequestCode({
    onSuccess: () => showToast({ message: 'A new code is on its way' }),
  });

  async function signInWithCode({ code }) {
    const response = await api.post('/auth/code/verify', { email, code });
    await signIn(response, { shouldOfferPassword: isPasswordReset || response.isPasswordRevoked });
  }

  const verifyCode = useMutation({ mutationFn: signInWithCode });
  const submitForm = handleSubmit((values) => verifyCode.mutate(values));

  return (
    <Screen
      header={<DetailHeader />}
      footer={<Button label="Continue" isLoading={verifyCode.isPending} onPress={submitForm} />}
    >
      <PageHeading
        title="Check your e-mail"
        message={`We sent a code to ${email}. It works for 10 minutes.`}
      />
      <CodeField control={control} autoFocus onSubmitEditing={submitForm} />
      <ErrorNotice error={requestCode.error ?? verifyCode.error} />
      <Button
        label="Send a new code"
        variant="plain"
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate({ email })}
      />
    </Screen>
  );
}

import { z } from 'zod';
import { Button, DetailHeader, ErrorNotice, PageHeading, Screen } from '../../../shared/components';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { emailSchema } from '../../../shared/utils/fieldSchemas';
import { EmailField } from '../components/credentialFields';
import { useRequestCode } from '../hooks/useRequestCode';

const formSchema = z.object({ email: emailSchema });

export function RequestCodeScreen({ navigation, route }) {
  const { isPasswordReset } = route.params;
  const { control, handleSubmit } = useSchemaForm(formSchema, { email: route.params.email });
  const requestCode = useRequestCode({
    onSuccess: (_response, { email }) =>
      navigation.navigate('EnterCode', { email, isPasswordReset }),
  });
  const submitForm = handleSubmit((values) => requestCode.mutate(values));

  return (
    <Screen
      header={<DetailHeader />}
      footer={<Button label="Send code" isLoading={requestCode.isPending} onPress={submitForm} />}
    >
      <PageHeading
        title={isPasswordReset ? 'Reset your password' : 'Continue with a code'}
        message="We'll e-mail you a six-digit code that signs you in."
      />
      <EmailField control={control} enterKeyHint="send" onSubmitEditing={submitForm} />
      <ErrorNotice error={requestCode.error} />
    </Screen>
  );
}

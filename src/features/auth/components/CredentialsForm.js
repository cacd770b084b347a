import { useMutation } from '@tanstack/react-query';
import { useNavigation } from '@react-navigation/native';
import { useApi } from '../../../api';
import { Button, DetailHeader, ErrorNotice, PageHeading, Screen } from '../../../shared/components';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { colors } from '../../../shared/theme';
import { useAuthActions } from '../hooks/useAuthState';
import { EmailField, PasswordField } from './credentialFields';

/** The e-mail and password screen that sign-up and sign-in share. It posts to `path`. */
export function CredentialsForm({ title, message, submitLabel, path, schema, isNewAccount }) {
  const api = useApi();
  const navigation = useNavigation();
  const { signIn } = useAuthActions();
  const { control, handleSubmit, getValues, setFocus } = useSchemaForm(schema, {
    email: '',
    password: '',
  });
  const mutation = useMutation({
    mutationFn: async (credentials) => signIn(await api.post(path, credentials)),
  });
  const submitForm = handleSubmit((credentials) => mutation.mutate(credentials));

  function openCodeRequest({ isPasswordReset }) {
    navigation.navigate('RequestCode', { email: getValues('email'), isPasswordReset });
  }

  return (
    <Screen
      header={<DetailHeader />}
      footer={<Button label={submitLabel} isLoading={mutation.isPending} onPress={submitForm} />}
    >
      <PageHeading title={title} message={message} />
      <EmailField
        control={control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} isNew={isNewAccount} onSubmitEditing={submitForm} />
      <ErrorNotice error={mutation.error} />
      <Button
        label="E-mail me a code instead"
        variant="plain"
        onPress={() => openCodeRequest({ isPasswordReset: false })}
      />
      {!isNewAccount && (
        <Button
          label="Forgot your password?"
          variant="plain"
          color={colors.textSecondary}
          onPress={() => openCodeRequest({ isPasswordReset: true })}
        />
      )}
    </Screen>
  );
}

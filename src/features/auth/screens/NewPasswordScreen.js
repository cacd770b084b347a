import X from 'lucide-react-native/icons/x';
import { z } from 'zod';
import { Button, DetailHeader, ErrorNotice, PageHeading, Screen } from '../../../shared/components';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { PasswordField } from '../components/credentialFields';
import { useAuthActions } from '../hooks/useAuthState';
import { useChangePassword } from '../hooks/useChangePassword';
import { newPasswordSchema } from '../utils/schemas';

const formSchema = z.object({ newPassword: newPasswordSchema });

/** Follows a code sign-in that was a password reset, or that revoked the earlier password. */
export function NewPasswordScreen() {
  const { dismissPasswordOffer } = useAuthActions();
  const { control, handleSubmit } = useSchemaForm(formSchema, { newPassword: '' });
  const changePassword = useChangePassword({ onSuccess: dismissPasswordOffer });
  const submitForm = handleSubmit((values) => changePassword.mutate(values));
  const header = <DetailHeader backIcon={X} backLabel="Close" onBack={dismissPasswordOffer} />;
  const footer = (
    <>
      <Button label="Save password" isLoading={changePassword.isPending} onPress={submitForm} />
      <Button label="Not now" variant="plain" onPress={dismissPasswordOffer} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <PageHeading
        title="Set a new password"
        message="You're signed in and your e-mail is confirmed. Choose a new password, or sign in with a code next time."
      />
      <PasswordField
        control={control}
        name="newPassword"
        label="New password"
        isNew
        onSubmitEditing={submitForm}
      />
      <ErrorNotice
        error={changePassword.error}
        messagesByCode={{
          verification_required: 'That took a while. You can set a password in Settings.',
        }}
      />
    </Screen>
  );
}

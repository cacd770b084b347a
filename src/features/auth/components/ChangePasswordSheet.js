import { useState } from 'react';
import { z } from 'zod';
import { Button, ErrorNotice, Sheet, showToast, Text } from '../../../shared/components';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { useAccount } from '../hooks/useAccount';
import { useChangePassword } from '../hooks/useChangePassword';
import { useRequestCode } from '../hooks/useRequestCode';
import { codeSchema, currentPasswordSchema, newPasswordSchema } from '../utils/schemas';
import { CodeField, PasswordField } from './credentialFields';

const schemaWithPassword = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
const schemaWithCode = z.object({ code: codeSchema, newPassword: newPasswordSchema });

export function ChangePasswordSheet({ onClose }) {
  const { email, hasPassword } = useAccount();
  const [hasSentCode, setHasSentCode] = useState(false);
  const requestCode = useRequestCode({ onSuccess: () => setHasSentCode(true) });
  const { control, handleSubmit, formState } = useSchemaForm(
    hasSentCode ? schemaWithCode : schemaWithPassword,
    { currentPassword: '', code: '', newPassword: '' },
  );
  const changePassword = useChangePassword({
    onSuccess() {
      showToast({ message: 'Password changed' });
      onClose();
    },
  });
  const canSubmit = hasPassword || hasSentCode;

  return (
    <Sheet title="Change password" hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <Text>
        {hasSentCode
          ? `We sent a code to ${email}.`
          : 'Your other phones will need to sign in again.'}
      </Text>
      {canSubmit && (
        <>
          {hasSentCode ? (
            <CodeField control={control} />
          ) : (
            <PasswordField control={control} name="currentPassword" label="Current password" />
          )}
          <PasswordField control={control} name="newPassword" label="New password" isNew />
        </>
      )}
      <ErrorNotice
        error={requestCode.error ?? changePassword.error}
        messagesByCode={{ invalid_credentials: "That isn't your current password." }}
      />
      {canSubmit && (
        <Button
          label="Save password"
          isLoading={changePassword.isPending}
          onPress={handleSubmit((values) => changePassword.mutate(values))}
        />
      )}
      <Button
        label={hasSentCode ? 'Send a new code' : 'Use an e-mailed code'}
        variant={canSubmit ? 'plain' : 'filled'}
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate({ email })}
      />
    </Sheet>
  );
}

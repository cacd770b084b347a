import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';
import { useApi } from '../../../api';
import { Button, ErrorNotice, FormField, Sheet, Text } from '../../../shared/components';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { colors } from '../../../shared/theme';
import { useAuthActions } from '../../auth';

const formSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .regex(/^delete$/i, 'Type the word DELETE'),
});

export function DeleteAccountSheet({ onClose }) {
  const api = useApi();
  const { signOut } = useAuthActions();
  const { control, handleSubmit } = useSchemaForm(formSchema, { confirmation: '' });
  const deletion = useMutation({ mutationFn: () => api.delete('/account'), onSuccess: signOut });

  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <Text>
        {
          "This permanently removes your workouts, meals, photos and health data, and ends your coaching links. It can't be undone. A store subscription has to be cancelled separately."
        }
      </Text>
      <FormField
        control={control}
        name="confirmation"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ErrorNotice error={deletion.error} />
      <Button
        label="Delete everything"
        color={colors.red}
        isLoading={deletion.isPending}
        onPress={handleSubmit(() => deletion.mutate())}
      />
    </Sheet>
  );
}

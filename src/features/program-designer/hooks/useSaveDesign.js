import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import pick from 'lodash/pick';
import { useApi } from '../../../api';
import { showToast } from '../../../shared/components';
import { useSyncNow } from '../../../sync';

const PROGRAM_FIELDS = ['id', 'title', 'weeks', 'daysPerWeek', 'days', 'status'];
const SUCCESS_MESSAGES = {
  active: 'Your new program is active',
  archived: 'Saved to your programs',
};

const isLimitError = (error) => error?.code === 'pro_required';

/** Saves a design with a `status` on the server. At the Starter limit it opens the paywall. */
export function useSaveDesign() {
  const api = useApi();
  const syncNow = useSyncNow();
  const navigation = useNavigation();
  const { mutate, isPending, isSuccess, error } = useMutation({
    async mutationFn(design) {
      // A queued activation of another program would otherwise archive the new one.
      await syncNow();
      const program = await api.post('/programs', pick(design, PROGRAM_FIELDS));
      await syncNow();
      return program;
    },
    onSuccess: ({ status }) => showToast({ message: SUCCESS_MESSAGES[status] }),
  });

  function openPaywallAtLimit(saveError) {
    if (isLimitError(saveError)) navigation.navigate('Paywall', { feature: 'ai_programs' });
  }

  return {
    saveDesign: (design) => mutate(design, { onError: openPaywallAtLimit }),
    isSaving: isPending,
    isSaved: isSuccess,
    error: isLimitError(error) ? null : error,
  };
}

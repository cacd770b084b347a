import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button, DiscardGuard, ErrorNotice } from '../../../shared/components';
import { useSaveDesign } from '../hooks/useSaveDesign';

/** Saves `design` and leaves the screen. Leaving it in any other way asks first. */
export function SaveDesignButton({ design }) {
  const navigation = useNavigation();
  const { saveDesign, isSaving, isSaved, error } = useSaveDesign();

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <>
      <ErrorNotice error={error} />
      <Button label="Save program" isLoading={isSaving} onPress={() => saveDesign(design)} />
      <DiscardGuard
        hasUnsavedInput={!isSaved}
        title="Discard this program?"
        message="It hasn't been saved yet."
        cancelLabel="Keep it"
      />
    </>
  );
}

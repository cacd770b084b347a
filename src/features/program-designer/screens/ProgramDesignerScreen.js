import { useState } from 'react';
import { DiscardGuard } from '../../../shared/components';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { useProfile } from '../../profile';
import { DesignForm } from '../components/DesignForm';
import { DesignPreview } from '../components/DesignPreview';
import { DesignStatus } from '../components/DesignStatus';
import { useProgramDesign } from '../hooks/useProgramDesign';
import { createDefaultRequest, designRequestSchema } from '../utils/designRequest';

/** With `params.isForClient`, the program is saved without becoming the user's active one. */
export function ProgramDesignerScreen({ route }) {
  const isForClient = route.params?.isForClient;
  const profile = useProfile();
  const { control, handleSubmit, formState } = useSchemaForm(
    designRequestSchema,
    createDefaultRequest(profile),
  );
  const { design, pendingRequest, error, ...actions } = useProgramDesign();
  const [shouldActivate, setShouldActivate] = useState(!isForClient);
  const hasTypedText = Boolean(formState.dirtyFields.preferenceText);
  const hasOpenRequest = Boolean(pendingRequest || error);

  if (design && !hasOpenRequest) {
    return (
      <DesignPreview
        design={design}
        shouldActivate={shouldActivate}
        onChangeActivation={setShouldActivate}
        onSwap={actions.swapExercise}
        onRegenerate={actions.regenerateDesign}
        onBack={actions.discardDesign}
      />
    );
  }

  return (
    <>
      {hasOpenRequest ? (
        <DesignStatus
          request={pendingRequest}
          error={error}
          onRetry={actions.retryRequest}
          onCancel={actions.cancelRequest}
        />
      ) : (
        <DesignForm
          control={control}
          isForClient={isForClient}
          onSubmit={handleSubmit(actions.requestDesign)}
        />
      )}
      <DiscardGuard hasUnsavedInput={hasTypedText || design !== null} />
    </>
  );
}

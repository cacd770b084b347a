import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import pick from 'lodash/pick';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import {
  Button,
  ConfirmSheet,
  DetailHeader,
  ErrorNotice,
  ListCard,
  ListRow,
  OfflineNotice,
  PageHeading,
  Screen,
} from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatCount } from '../../../shared/utils/numbers';
import { ImportOutcome } from '../components/ImportOutcome';
import { PastImportList } from '../components/PastImportList';
import { useUndoImport } from '../hooks/useImportRequests';
import { describeUndo } from '../utils/descriptions';

export function ImportWorkoutsScreen({ navigation }) {
  const [importToUndo, setImportToUndo] = useState(null);
  const undoMutation = useUndoImport();
  const pickMutation = useMutation({
    // No type filter: Android's file providers disagree on the MIME type of CSV.
    mutationFn: () => getDocumentAsync({ base64: false }),
    onSuccess({ canceled, assets }) {
      if (!canceled)
        navigation.navigate('ImportPreview', { file: pick(assets[0], ['uri', 'name', 'size']) });
    },
  });

  function undoImport() {
    undoMutation.mutate(importToUndo.id);
    setImportToUndo(null);
  }

  if (undoMutation.isPending || undoMutation.isSuccess) {
    return (
      <ImportOutcome
        mutation={undoMutation}
        pendingTitle="Undoing the import"
        successTitle="Import undone"
        describeResult={describeUndo}
        onDone={undoMutation.reset}
      />
    );
  }

  const footer = (
    <>
      <ErrorNotice error={undoMutation.error ?? pickMutation.error} />
      <Button label="Choose a CSV file" icon={FileUp} onPress={pickMutation.mutate} />
    </>
  );

  return (
    <Screen header={<DetailHeader title="Import workouts" />} footer={footer}>
      <PageHeading
        title="Bring your history"
        message="Suggestions, records and charts then work from your first workout. You see a preview before anything is saved."
      />
      <OfflineNotice message="You're offline. Importing needs a connection." />
      <ListCard>
        <ListRow
          icon={FileSpreadsheet}
          iconColor={colors.blue}
          title="From Strong"
          subtitle="Export your workouts in Strong's settings, and save the file on this phone."
        />
        <ListRow
          icon={FileSpreadsheet}
          iconColor={colors.teal}
          title="From Hevy"
          subtitle="In Hevy's settings, export workouts rather than measurements."
        />
      </ListCard>
      <PastImportList onUndo={setImportToUndo} />
      {importToUndo && (
        <ConfirmSheet
          title="Undo this import?"
          message={`This removes ${formatCount(importToUndo.sessionCount, 'imported workout')}. Any that you have edited since will stay.`}
          confirmLabel="Undo import"
          onConfirm={undoImport}
          onClose={() => setImportToUndo(null)}
        />
      )}
    </Screen>
  );
}

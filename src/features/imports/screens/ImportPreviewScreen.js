import { useState } from 'react';
import { DetailHeader, Screen } from '../../../shared/components';
import { ImportReview } from '../components/ImportReview';
import { PreviewStatus } from '../components/PreviewStatus';
import { useImportPreview } from '../hooks/useImportRequests';

/** Previews and imports the picked `file`: `{ uri, name, size }`. */
export function ImportPreviewScreen({ navigation, route }) {
  const { file } = route.params;
  const [formatFields, setFormatFields] = useState({});
  const preview = useImportPreview(file, formatFields);
  const header = <DetailHeader title="Preview" subtitle={file.name} />;

  const setFormatField = (field, value) => setFormatFields({ ...formatFields, [field]: value });

  if (!preview.data?.sessionCount) {
    return (
      <Screen header={header}>
        <PreviewStatus
          preview={preview}
          onChangeFormat={setFormatField}
          onChooseFile={navigation.goBack}
        />
      </Screen>
    );
  }
  return (
    <ImportReview
      header={header}
      file={file}
      preview={preview}
      formatFields={formatFields}
      onChangeFormat={setFormatField}
      onDone={navigation.goBack}
    />
  );
}

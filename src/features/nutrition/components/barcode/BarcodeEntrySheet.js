import { z } from 'zod';
import { Button, FormField, Sheet } from '../../../../shared/components';
import { useSchemaForm } from '../../../../shared/hooks/useSchemaForm';
import { BARCODE_MESSAGE, parseBarcode } from '../../utils/barcodes';

const schema = z.object({
  barcode: z.string().transform(parseBarcode).refine(Boolean, BARCODE_MESSAGE),
});

export function BarcodeEntrySheet({ onSubmit, onClose }) {
  const { control, handleSubmit, formState } = useSchemaForm(schema, { barcode: '' });
  const submitBarcode = handleSubmit(({ barcode }) => onSubmit(barcode));

  return (
    <Sheet title="Type the barcode" hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <FormField
        control={control}
        name="barcode"
        label="Barcode"
        isNumeric
        inputMode="numeric"
        autoFocus
        onSubmitEditing={submitBarcode}
      />
      <Button label="Look up" onPress={submitBarcode} />
    </Sheet>
  );
}

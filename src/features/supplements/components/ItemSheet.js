import { Controller } from 'react-hook-form';
import { Button, DayField, Sheet, showToast, Text } from '../../../shared/components';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { colors } from '../../../shared/theme';
import { useRecordWriter } from '../../../storage';
import { itemSchema, toItemFormValues } from '../utils/itemSchema';
import { applyItemChanges } from '../utils/schedules';
import { ItemFields } from './ItemFields';

/** Edits the supplement `item`, or adds it when it has no id. Saving restarts a stopped item. */
export function ItemSheet({ item, today, onClose }) {
  const { saveRecord, deleteRecord } = useRecordWriter();
  const { control, handleSubmit, formState } = useSchemaForm(
    itemSchema,
    toItemFormValues(item, today),
  );

  async function saveItem(values) {
    const record = item.id
      ? applyItemChanges(item, { ...values, isStopped: false }, today)
      : values;
    if (await saveRecord('supplementItems', record)) onClose();
  }

  async function stopItem() {
    const stoppedItem = applyItemChanges(item, { isStopped: true }, today);
    if (!(await saveRecord('supplementItems', stoppedItem))) return;
    showToast({ message: 'Supplement stopped', onUndo: () => saveRecord('supplementItems', item) });
    onClose();
  }

  async function deleteItem() {
    if (await deleteRecord('supplementItems', item, { undoMessage: 'Supplement deleted' }))
      onClose();
  }

  return (
    <Sheet
      title={item.id ? 'Edit supplement' : 'New supplement'}
      pinnedButton={
        <Button
          label={item.isStopped ? 'Start again' : 'Save supplement'}
          onPress={handleSubmit(saveItem)}
        />
      }
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <ItemFields control={control} />
      {item.id ? (
        <Text variant="caption">Changes apply from today, not to past days.</Text>
      ) : (
        <Controller
          control={control}
          name="startDate"
          render={({ field }) => (
            <DayField label="First day" day={field.value} onChange={field.onChange} />
          )}
        />
      )}
      {item.id && !item.isStopped && (
        <Button label="Stop taking" variant="plain" color={colors.red} onPress={stopItem} />
      )}
      {item.isStopped && (
        <Button
          label="Delete from all days"
          variant="plain"
          color={colors.red}
          onPress={deleteItem}
        />
      )}
    </Sheet>
  );
}

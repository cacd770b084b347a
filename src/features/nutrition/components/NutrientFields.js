import { StyleSheet } from 'react-native';
import { FormField, Row } from '../../../shared/components';
import { NUTRIENTS } from '../utils/nutrients';

/** The form fields `kcal`, `proteinG`, `carbsG` and `fatG`, two to a row. */
export function NutrientFields({ control, shouldAutoFocus }) {
  return (
    <Row canWrap align="flex-start">
      {Object.entries(NUTRIENTS).map(([field, { label, unit }]) => (
        <FormField
          key={field}
          control={control}
          name={field}
          label={label}
          unit={unit}
          isNumeric
          autoFocus={shouldAutoFocus && field === 'kcal'}
          style={styles.field}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, width: '40%' } });

import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState } from '../../../shared/components';
import { colors } from '../../../shared/theme';

export function NoSessionsState(props) {
  const navigation = useNavigation();
  return (
    <EmptyState color={colors.red} {...props}>
      <Button
        label="Import from Strong or Hevy"
        variant="outline"
        isCompact
        onPress={() => navigation.navigate('ImportWorkouts')}
      />
    </EmptyState>
  );
}

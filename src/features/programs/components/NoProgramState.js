import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { Button, EmptyState } from '../../../shared/components';
import { colors } from '../../../shared/theme';

export function NoProgramState({ title }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Dumbbell}
      color={colors.red}
      title={title}
      message="Get one built around your goal and equipment, or write your own."
    >
      <Button
        label="Design a program"
        isCompact
        onPress={() => navigation.navigate('ProgramDesigner')}
      />
      <Button
        label="Build my own"
        variant="outline"
        isCompact
        onPress={() => navigation.navigate('ProgramEditor')}
      />
    </EmptyState>
  );
}

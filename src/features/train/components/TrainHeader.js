import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { IconButton, MenuSheet, TabHeader } from '../../../shared/components';

export function TrainHeader({ label }) {
  const { navigate } = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const actions = [
    {
      label: 'Design a program',
      description: 'Built around your goal and equipment',
      icon: Sparkles,
      onPress: () => navigate('ProgramDesigner'),
    },
    {
      label: 'Build my own',
      description: 'Choose every exercise, set and rep',
      icon: Pencil,
      onPress: () => navigate('ProgramEditor'),
    },
    {
      label: 'Import workouts',
      description: 'Bring your history from Strong or Hevy',
      icon: Download,
      onPress: () => navigate('ImportWorkouts'),
    },
  ];

  return (
    <TabHeader label={label} title="Train">
      <IconButton
        icon={BookOpen}
        label="Exercise library"
        onPress={() => navigate('ExerciseLibrary')}
      />
      <IconButton icon={Plus} label="Add training" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <MenuSheet title="Add training" actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </TabHeader>
  );
}

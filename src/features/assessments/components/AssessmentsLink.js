import { useNavigation } from '@react-navigation/native';
import size from 'lodash/size';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { ListRow } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { useAssessments } from '../hooks/useAssessments';
import { QUESTIONNAIRES } from '../utils/questionnaires';

export function AssessmentsLink() {
  const navigation = useNavigation();
  const takenCount = size(useAssessments().data);
  return (
    <ListRow
      icon={ClipboardList}
      iconColor={colors.violet}
      title="Assessments"
      subtitle={
        takenCount > 0 ? `${takenCount} of ${size(QUESTIONNAIRES)} taken` : 'Health and lifestyle'
      }
      onPress={() => navigation.navigate('Assessments')}
    />
  );
}

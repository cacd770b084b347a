import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { colors } from '../theme';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 100;

export function SearchField({ label, value, onChangeText, ...props }) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={
        value !== '' && (
          <IconButton
            icon={X}
            label="Clear"
            color={colors.textTertiary}
            isPlain
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

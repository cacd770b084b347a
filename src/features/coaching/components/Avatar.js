import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components';
import { applyOpacity, colors, radius } from '../../../shared/theme';
import { getInitials } from '../utils/formatting';

export function Avatar({ name }) {
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="heading" color={colors.blue} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: applyOpacity(colors.blue, 0.14),
  },
});

import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors } from '../theme';

export function IconTile({ icon: Icon, color = colors.textSecondary, size = 40 }) {
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: applyOpacity(color, 0.14),
        },
      ]}
    >
      <Icon size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row with a title, a `subtitle` in prose or a `metric` line in figures, and a `value`.
 * `accessory` replaces the chevron that a pressable row has.
 */
export function ListRow({
  title,
  subtitle,
  metric,
  value,
  icon,
  iconColor,
  titleColor,
  accessory,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <ChevronRight size={20} color={colors.textTertiary} />;
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon && <IconTile icon={icon} color={iconColor} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
        {Boolean(metric) && <Text variant="metric">{metric}</Text>}
      </View>
      {value !== undefined && <Text variant="numberSmall">{value}</Text>}
      {accessory === undefined ? chevron : accessory}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});

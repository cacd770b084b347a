import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill-shaped button. With `isSelected` set, it is a checkbox. */
export function Chip({ label, icon: Icon, iconColor, isSelected, style, ...props }) {
  const contentColor = isSelected ? colors.background : colors.textPrimary;
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      haptic="selection"
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {Icon && <Icon size={16} color={iconColor ?? contentColor} />}
      <Text variant="bodyStrong" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  selected: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
  label: { flexShrink: 1, fontSize: 14 },
});

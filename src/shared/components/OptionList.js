import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { applyOpacity, colors, radius, spacing } from '../theme';
import { Stack } from './layout';
import { ListRow } from './ListRow';

// Below this window width, an icon wraps the descriptions and pushes options out of view.
const MIN_WIDTH_FOR_ICONS = 360;

/** A single choice among `options`: `{ value, label, description?, icon?, iconColor? }`. */
export function OptionList({ label, options, value, onChange, color = colors.textPrimary }) {
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  return (
    <Stack gap="sm" role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            title={option.label}
            subtitle={option.description}
            icon={hasIcons && option.icon}
            iconColor={option.iconColor}
            onPress={() => onChange(option.value)}
            accessory={
              isSelected ? (
                <CircleCheck size={22} color={color} />
              ) : (
                <Circle size={22} color={colors.textTertiary} />
              )
            }
            style={[
              styles.option,
              isSelected && { borderColor: color, backgroundColor: applyOpacity(color, 0.08) },
            ]}
          />
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});

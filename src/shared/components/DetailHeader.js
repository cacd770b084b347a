import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './layout';
import { Text } from './Text';

/**
 * A back button and a centred title above a `subtitle` in prose or a `metric` line in figures. The
 * child is an optional action at the right.
 */
export function DetailHeader({
  title,
  subtitle,
  metric,
  backIcon = ChevronLeft,
  backLabel = 'Back',
  onBack,
  children,
}) {
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.header}>
      <IconButton icon={backIcon} label={backLabel} onPress={onBack ?? navigation.goBack} />
      <Stack gap="none" isFlexible>
        {Boolean(title) && (
          <Text variant="subheading" role="heading" align="center" numberOfLines={1}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
        {Boolean(metric) && (
          <Text variant="metric" align="center" numberOfLines={1}>
            {metric}
          </Text>
        )}
      </Stack>
      <Row gap="sm" justify="flex-end" style={styles.actions}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
  actions: { minWidth: sizes.touchTarget },
});

import Camera from 'lucide-react-native/icons/camera';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet } from 'react-native';
import { Card, Row, Text } from '../../../../shared/components';
import { colors, radius, spacing } from '../../../../shared/theme';

function ActionTile({ label, icon: Icon, onPress }) {
  return (
    <Card label={label} haptic="impact" onPress={onPress} style={styles.tile}>
      <Icon size={20} color={colors.textPrimary} />
      <Text variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

export function AddMealActions({ onOpenRoute, onQuickAdd }) {
  return (
    <Row gap="sm">
      <ActionTile label="Photo" icon={Camera} onPress={() => onOpenRoute('PhotoCapture')} />
      <ActionTile
        label="Barcode"
        icon={ScanBarcode}
        onPress={() => onOpenRoute('BarcodeScanner')}
      />
      <ActionTile label="Search" icon={Search} onPress={() => onOpenRoute('FoodSearch')} />
      <ActionTile label="Quick add" icon={Zap} onPress={onQuickAdd} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    borderRadius: radius.row,
  },
  label: { fontSize: 12, letterSpacing: -0.4 },
});

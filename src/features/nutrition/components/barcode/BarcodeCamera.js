import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, playHaptic } from '../../../../shared/components';
import { colors, radius, spacing } from '../../../../shared/theme';
import { parseBarcode } from '../../utils/barcodes';
import { CameraFrame } from '../CameraFrame';

const SCANNER_SETTINGS = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };
const REPEAT_SCAN_DELAY_MS = 3000;

export function BarcodeCamera({ hint, isPaused, onScan }) {
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastScan = useRef({ barcode: null, timeMs: 0 });

  // The product is often still in view when its sheet closes, so the delay restarts then.
  useEffect(() => {
    lastScan.current.timeMs = Date.now();
  }, [isPaused]);

  function handleScan({ data }) {
    const barcode = parseBarcode(data);
    const isRepeat =
      barcode === lastScan.current.barcode &&
      Date.now() - lastScan.current.timeMs < REPEAT_SCAN_DELAY_MS;
    if (!barcode || isRepeat) return;

    lastScan.current = { barcode, timeMs: Date.now() };
    playHaptic('success');
    onScan(barcode);
  }

  return (
    <CameraFrame
      hint={hint}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={isPaused ? undefined : handleScan}
    >
      <View style={styles.scanArea} />
      <IconButton
        icon={isTorchOn ? FlashlightOff : Flashlight}
        label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
      />
    </CameraFrame>
  );
}

const styles = StyleSheet.create({
  scanArea: {
    width: '76%',
    aspectRatio: 1.8,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.textPrimary,
  },
  torch: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});

import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import {
  Button,
  CameraPermissionGate,
  DetailHeader,
  ErrorNotice,
  Screen,
  Sheet,
} from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { BarcodeCamera } from '../components/barcode/BarcodeCamera';
import { BarcodeEntrySheet } from '../components/barcode/BarcodeEntrySheet';
import { DataSourceCredit } from '../components/DataSourceCredit';
import { AddMealSheet } from '../components/meal/AddMealSheet';
import { useBarcodeLookup } from '../hooks/useBarcodeLookup';
import { formatDestination } from '../utils/slots';

export function BarcodeScannerScreen({ navigation, route }) {
  const { destination } = route.params;
  const today = useToday();
  const lookup = useBarcodeLookup();
  const [isTyping, setIsTyping] = useState(false);

  function openManualEntry(barcode) {
    lookup.reset();
    navigation.replace('CustomFood', { destination, food: { barcode } });
  }

  function lookUpBarcode(barcode) {
    setIsTyping(false);
    lookup.mutate(barcode, { onSuccess: (draft) => !draft && openManualEntry(barcode) });
  }

  const header = (
    <DetailHeader
      title="Scan a barcode"
      subtitle={formatDestination(destination, today)}
      backIcon={X}
      backLabel="Close"
    />
  );
  const footer = (
    <Button
      label="Type the barcode"
      icon={KeyboardIcon}
      variant="outline"
      isLoading={lookup.isPending}
      onPress={() => setIsTyping(true)}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <CameraPermissionGate explanation="Tercet needs the camera to scan a barcode. Allow it in Settings, or type the digits instead.">
        <BarcodeCamera
          hint={lookup.isPending ? 'Looking it up…' : 'Hold the barcode in the frame'}
          isPaused={isTyping || !lookup.isIdle}
          onScan={lookUpBarcode}
        />
      </CameraPermissionGate>
      {isTyping && (
        <BarcodeEntrySheet onSubmit={lookUpBarcode} onClose={() => setIsTyping(false)} />
      )}
      {lookup.data && (
        <AddMealSheet
          draft={lookup.data}
          destination={destination}
          onAdded={navigation.goBack}
          onClose={lookup.reset}
        >
          <DataSourceCredit />
        </AddMealSheet>
      )}
      {lookup.error && (
        <Sheet title="Couldn't look that up" label={lookup.variables} onClose={lookup.reset}>
          <ErrorNotice error={lookup.error} />
          <Button label="Retry" onPress={() => lookUpBarcode(lookup.variables)} />
          <Button
            label="Enter it manually"
            variant="outline"
            onPress={() => openManualEntry(lookup.variables)}
          />
        </Sheet>
      )}
    </Screen>
  );
}

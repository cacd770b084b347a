import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { hideToast } from './Toast';

const SetSheetCountContext = createContext(null);

/** Draws sheets above its children, and hides those from screen readers while a sheet is open. */
export function SheetHost({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <PortalProvider>
        <View aria-hidden={sheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </SetSheetCountContext>
  );
}

export function useSheetRegistration() {
  const setSheetCount = useContext(SetSheetCountContext);
  useEffect(() => {
    // A toast's Undo would otherwise lie over the sheet's primary button.
    hideToast();
    // A field beneath must not keep receiving keystrokes. A field inside the portal mounts later.
    Keyboard.dismiss();
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });

import { useEffect, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { App } from '../src/App';
import { colors } from '../src/shared/theme';
import { DevPanel } from './panel/DevPanel';

const MAX_PHONE_WIDTH = 430;
const PANEL_WIDTH = 340;

const hasPanelHash = () => globalThis.location?.hash === '#dev';

function subscribeToPanelRequests(onRequest) {
  if (Platform.OS !== 'web') {
    require('expo-dev-client').registerDevMenuItems([
      { name: 'Tercet dev panel', callback: onRequest },
    ]);
    return undefined;
  }

  const handleHashChange = () => hasPanelHash() && onRequest();
  globalThis.addEventListener('hashchange', handleHashChange);
  return () => globalThis.removeEventListener('hashchange', handleHashChange);
}

/**
 * Renders the dev panel beside the app in a wide window. In a narrow one the panel opens from the
 * Expo dev menu on a phone, and from the address `/#dev` in a browser.
 */
export function DevRoot({ services }) {
  const isWide = useWindowDimensions().width >= MAX_PHONE_WIDTH + PANEL_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(hasPanelHash);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => subscribeToPanelRequests(() => setIsPanelOpen(true)), []);

  function restartApp() {
    if (hasPanelHash()) globalThis.location.hash = '';
    setIsPanelOpen(false);
    setLaunchCount(launchCount + 1);
  }

  return (
    <View style={styles.root}>
      <View style={styles.phone}>
        <App key={launchCount} services={services} />
      </View>
      {(isWide || isPanelOpen) && (
        <View style={isWide ? styles.sidePanel : StyleSheet.absoluteFill}>
          <DevPanel services={services} onRestart={restartApp} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.card },
  phone: {
    flex: 1,
    maxWidth: Platform.OS === 'web' ? MAX_PHONE_WIDTH : undefined,
    overflow: 'hidden',
  },
  sidePanel: { width: PANEL_WIDTH },
});

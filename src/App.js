import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AuthProvider } from './features/auth';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './shared/components';
import { ServicesContext } from './shared/hooks/useServices';
import { colors } from './shared/theme';
import { fontAssets } from './shared/theme/fontAssets';
import { observeDeviceState } from './sync/observeDeviceState';

SplashScreen.preventAutoHideAsync();

export function App({ services }) {
  const [hasLoadedFonts, fontError] = useFonts(fontAssets);
  const canRenderText = hasLoadedFonts || Boolean(fontError);

  useEffect(() => observeDeviceState(), []);
  useEffect(() => {
    if (canRenderText) SplashScreen.hide();
  }, [canRenderText]);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style="light" />
            <ErrorBoundary onError={services.crashReporter.reportError}>
              <AuthProvider>{canRenderText && <RootNavigator />}</AuthProvider>
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });

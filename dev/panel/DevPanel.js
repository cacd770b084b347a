import { ScrollView, StyleSheet } from 'react-native';
import { Button, Text } from '../../src/shared/components';
import { colors, spacing } from '../../src/shared/theme';
import { BILLING_CONTROLS } from '../fakes/createFakeBilling';
import { DemoAccountList } from './DemoAccountList';
import { SettingControl } from './SettingControl';

export function DevPanel({ services, onRestart }) {
  const controls = [...BILLING_CONTROLS, ...(services.devControls ?? [])];
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Text variant="heading">Dev panel</Text>
      <DemoAccountList services={services} onSignIn={onRestart} />
      {controls.map((control) => (
        <SettingControl key={control.name} {...control} />
      ))}
      <Button label="Restart the app" variant="outline" isCompact onPress={onRestart} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.card },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: 2 * spacing.xxl },
});

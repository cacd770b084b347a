import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Text } from '../../../shared/components';
import { colors, spacing } from '../../../shared/theme';
import { formatNumber } from '../../../shared/utils/numbers';
import { formatSleep } from '../utils/explainReadiness';
import { HEALTH_STORE_NAMES } from '../utils/healthMessages';
import { HealthStatusNotice } from './HealthStatusNotice';
import { HrvSheet, SleepSheet } from './measurementSheets';

function MeasurementTile({ label, text, source, onPress }) {
  return (
    <Card label={`${label}: ${text ?? 'not set'}`} onPress={onPress} style={styles.tile}>
      <Row>
        <Text variant="label" isFlexible>
          {label}
        </Text>
        {source in HEALTH_STORE_NAMES ? (
          <HeartPulse size={16} color={colors.red} />
        ) : (
          <Pencil size={14} color={colors.textTertiary} />
        )}
      </Row>
      <Text variant="number" color={text ? undefined : colors.textTertiary}>
        {text ?? '–'}
      </Text>
    </Card>
  );
}

function describeSource({ sleepSource, hrvSource }, healthStatus) {
  const storeName = HEALTH_STORE_NAMES[sleepSource] ?? HEALTH_STORE_NAMES[hrvSource];
  if (storeName) return `From ${storeName}. Tap to change.`;
  return healthStatus === 'loading'
    ? "Reading last night's data. No need to wait."
    : 'Optional. Tap to enter.';
}

export function OvernightMeasurements({ checkIn, health, onChange }) {
  const [openField, setOpenField] = useState(null);
  const { sleepHours, hrvMs } = checkIn;
  const closeSheet = () => setOpenField(null);

  function applyChanges(changes) {
    onChange(changes);
    closeSheet();
  }

  return (
    <>
      <Row>
        <MeasurementTile
          label="Sleep"
          text={sleepHours === null ? null : formatSleep(sleepHours)}
          source={checkIn.sleepSource}
          onPress={() => setOpenField('sleepHours')}
        />
        <MeasurementTile
          label="HRV"
          text={hrvMs ? `${formatNumber(hrvMs)} ms` : null}
          source={checkIn.hrvSource}
          onPress={() => setOpenField('hrvMs')}
        />
      </Row>
      <Text variant="caption" align="center">
        {describeSource(checkIn, health.status)}
      </Text>
      <HealthStatusNotice status={health.status} onGranted={health.refetch} />
      {openField === 'sleepHours' && (
        <SleepSheet
          sleepHours={sleepHours}
          onChange={(value) => applyChanges({ sleepHours: value, sleepSource: 'manual' })}
          onClose={closeSheet}
        />
      )}
      {openField === 'hrvMs' && (
        <HrvSheet
          hrvMs={hrvMs}
          onChange={(value) =>
            applyChanges({ hrvMs: value, hrvMetric: checkIn.hrvMetric, hrvSource: 'manual' })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: 2, paddingVertical: spacing.md } });

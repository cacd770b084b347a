import { StyleSheet } from 'react-native';
import { Ring, Text } from '../../../shared/components';
import { getReadinessBand } from '../utils/bands';

const SIZES = {
  small: { size: 56, strokeWidth: 6, isGauge: false, textVariant: 'number' },
  medium: { size: 100, strokeWidth: 10, isGauge: true, textVariant: 'numberLarge' },
  large: { size: 176, strokeWidth: 14, isGauge: true, textVariant: 'numberHero' },
};

export function ScoreGauge({ score, size, children }) {
  const { textVariant, ...ringProps } = SIZES[size];
  return (
    <Ring progress={score / 100} color={getReadinessBand(score).color} {...ringProps}>
      <Text
        variant={textVariant}
        role="img"
        aria-label={`Readiness ${score}`}
        allowFontScaling={false}
        style={score === 100 && styles.threeDigits}
      >
        {score}
      </Text>
      {children}
    </Ring>
  );
}

const styles = StyleSheet.create({ threeDigits: { transform: [{ scale: 0.85 }] } });

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Body from 'react-native-body-highlighter';
import { Row } from '../../../shared/components';
import { applyOpacity, colors } from '../../../shared/theme';
import { useProfile } from '../../profile';
import { formatMuscles } from '../utils/labels';

const UNSCALED_BODY_HEIGHT = 400;
const SECONDARY_OPACITY = 0.45;

// Every part of the drawing is listed, because an unlisted one keeps the library's own grey.
const MUSCLES_BY_SLUG = {
  abs: ['abs'],
  adductors: ['adductors'],
  ankles: [],
  biceps: ['biceps'],
  calves: ['calves'],
  chest: ['chest'],
  deltoids: ['shoulders'],
  feet: [],
  forearm: ['forearms'],
  gluteal: ['glutes'],
  hair: [],
  hamstring: ['hamstrings'],
  hands: [],
  head: [],
  knees: [],
  'lower-back': ['lower_back'],
  neck: [],
  obliques: ['obliques'],
  quadriceps: ['quads'],
  tibialis: [],
  trapezius: ['traps', 'upper_back'],
  triceps: ['triceps'],
  'upper-back': ['upper_back', 'lats'],
};

/** The body from the front and the back. It is as wide as its `height`. */
export const MuscleMap = memo(function MuscleMap({
  primaryMuscles,
  secondaryMuscles = [],
  color = colors.red,
  height = 180,
}) {
  const gender = useProfile().sex === 'female' ? 'female' : 'male';

  function getFill(muscles) {
    if (muscles.some((muscle) => primaryMuscles.includes(muscle))) return color;
    const isSecondary = muscles.some((muscle) => secondaryMuscles.includes(muscle));
    return isSecondary ? applyOpacity(color, SECONDARY_OPACITY) : colors.borderStrong;
  }

  const data = Object.entries(MUSCLES_BY_SLUG).map(([slug, muscles]) => ({
    slug,
    color: getFill(muscles),
  }));
  const bodyProps = { data, gender, scale: height / UNSCALED_BODY_HEIGHT, border: 'none' };

  return (
    <View
      accessible
      role="img"
      aria-label={`Muscle map: ${formatMuscles(primaryMuscles) || 'no muscles marked'}`}
      style={styles.map}
    >
      <Row gap="none" aria-hidden>
        <Body side="front" {...bodyProps} />
        <Body side="back" {...bodyProps} />
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({ map: { alignItems: 'center', pointerEvents: 'none' } });

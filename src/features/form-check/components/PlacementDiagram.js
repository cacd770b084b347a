import mapValues from 'lodash/mapValues';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { Card } from '../../../shared/components';
import { colors, fonts } from '../../../shared/theme';
import { buildFigure } from '../utils/buildFigure';
import { LIFT_GUIDES } from '../utils/liftGuides';
import { Figure } from './Figure';

const WIDTH = 350;
const HEIGHT = 256;
const FLOOR_Y = 216;
const PHONE_X = 46;
const LIFTER_X = 252;
const UNITS_PER_METRE = 80;

function placeFigure(liftId, progress) {
  return mapValues(buildFigure(liftId, progress), (side) =>
    mapValues(side, ({ x, y }) => ({
      x: LIFTER_X + x * UNITS_PER_METRE,
      y: FLOOR_Y + y * UNITS_PER_METRE,
    })),
  );
}

function PhoneOnStand({ heightM }) {
  const y = FLOOR_Y - heightM * UNITS_PER_METRE;
  const lensY = y - 10;
  const viewEdgeX = LIFTER_X - UNITS_PER_METRE;
  return (
    <G>
      <Path
        d={`M${PHONE_X} ${lensY}L${viewEdgeX} 0H${WIDTH}V${FLOOR_Y}H${viewEdgeX}Z`}
        fill={colors.green}
        opacity={0.08}
      />
      <Path
        d={`M${PHONE_X} ${y}V${FLOOR_Y - 14}m-12 14l12 -14l12 14`}
        fill="none"
        stroke={colors.textTertiary}
        strokeWidth={2}
      />
      <Rect
        x={PHONE_X - 10}
        y={y - 18}
        width={20}
        height={36}
        rx={5}
        fill={colors.background}
        stroke={colors.green}
        strokeWidth={2}
      />
      <Circle cx={PHONE_X} cy={lensY} r={2.5} fill={colors.green} />
    </G>
  );
}

function Equipment({ items = [], joints: { wrist, hip, ear } }) {
  return (
    <G fill="none" stroke={colors.textTertiary} strokeWidth={4} strokeLinecap="round">
      {items.includes('bench') && (
        <Path
          d={`M${ear.x - 10} ${hip.y + 11}H${hip.x + 10}M${ear.x} ${hip.y + 11}V${FLOOR_Y - 2}M${hip.x} ${hip.y + 11}V${FLOOR_Y - 2}`}
        />
      )}
      {items.includes('pullUpBar') && <Path d={`M${wrist.x} ${wrist.y}h50V${FLOOR_Y - 2}`} />}
      {items.includes('weight') && (
        <Circle cx={wrist.x} cy={wrist.y} r={8} strokeWidth={8} stroke={colors.green} />
      )}
    </G>
  );
}

/** Shows where the phone stands, and both ends of the lift. */
export function PlacementDiagram({ liftId }) {
  const { phoneHeightM, placement, equipment } = LIFT_GUIDES[liftId];
  const endPose = placeFigure(liftId, 1);
  return (
    <Card role="img" aria-label={`${placement}, 3 to 4 steps away`} style={styles.card}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <PhoneOnStand heightM={phoneHeightM} />
        <Path d={`M0 ${FLOOR_Y}H${WIDTH}`} stroke={colors.borderStrong} />
        <Figure pose={placeFigure(liftId, 0)} color={colors.borderStrong} />
        <Figure pose={endPose} color={colors.textPrimary} />
        <Equipment items={equipment} joints={endPose.left} />
        <Path
          d={`M${PHONE_X} ${FLOOR_Y + 15}v10m0 -5h52M${LIFTER_X} ${FLOOR_Y + 15}v10m0 -5h-52`}
          stroke={colors.textTertiary}
        />
        <SvgText
          x={(PHONE_X + LIFTER_X) / 2}
          y={FLOOR_Y + 24}
          textAnchor="middle"
          fontFamily={fonts.semiBold}
          fontSize={13}
          fill={colors.textSecondary}
        >
          3 to 4 steps
        </SvgText>
      </Svg>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { aspectRatio: WIDTH / HEIGHT, padding: 0, overflow: 'hidden' },
});

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gauge from 'lucide-react-native/icons/gauge';
import Ruler from 'lucide-react-native/icons/ruler';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import VideoOff from 'lucide-react-native/icons/video-off';
import {
  Button,
  Card,
  ListCard,
  ListRow,
  Ring,
  Row,
  Screen,
  Stack,
  StatTile,
  Text,
} from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatCount } from '../../../shared/utils/numbers';
import { buildCues } from '../utils/buildCues';
import { formatPercent, formatSeconds } from '../utils/formatMeasures';
import { getRangeColor } from '../utils/getRangeColor';
import { LIFT_GUIDES } from '../utils/liftGuides';
import { summarizeSet } from '../utils/summarizeSet';
import { FormCheckHeader } from './FormCheckHeader';
import { RepTable } from './RepTable';

const CUE_ICONS = {
  fullRange: { icon: CircleCheck, iconColor: colors.green },
  shortRange: { icon: Ruler, iconColor: colors.amber },
  unmeasured: { icon: VideoOff },
  steadySpeed: { icon: Gauge, iconColor: colors.teal },
  slowdown: { icon: TrendingDown, iconColor: colors.amber },
};

export function ReviewView({ exercise, reps, onClose }) {
  const guide = LIFT_GUIDES[exercise.formCheckLift];
  const summary = summarizeSet(reps);
  return (
    <Screen
      header={<FormCheckHeader exercise={exercise} onClose={onClose} />}
      footer={<Button label="Back to set" onPress={onClose} />}
    >
      <Card>
        <Row gap="lg">
          <Ring progress={(summary.romPct ?? 0) / 100} size={108} color={getRangeColor(summary)}>
            <Text variant="number">{formatPercent(summary.romPct)}</Text>
            <Text variant="label">{guide.rangeName}</Text>
          </Ring>
          <Stack gap="none" isFlexible>
            <Text variant="headline" role="heading">
              {formatCount(summary.repCount, 'rep')}
            </Text>
            <Text variant="caption">Added to your set, where you can edit it.</Text>
          </Stack>
        </Row>
      </Card>
      <Row gap="sm">
        <StatTile label="Lowering" value={formatSeconds(summary.loweringSec)} />
        <StatTile label="Lifting" value={formatSeconds(summary.liftingSec)} />
        <StatTile label="Slowdown" value={formatPercent(summary.slowdownPct)} />
      </Row>
      <ListCard>
        {buildCues(summary, guide).map(({ type, title, message }) => (
          <ListRow key={type} title={title} subtitle={message} {...CUE_ICONS[type]} />
        ))}
      </ListCard>
      <RepTable reps={reps} rangeName={guide.rangeName} />
    </Screen>
  );
}

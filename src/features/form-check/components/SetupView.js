import PersonStanding from 'lucide-react-native/icons/person-standing';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {
  Button,
  ListCard,
  ListRow,
  Notice,
  Screen,
  SegmentedControl,
} from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { usePreferences } from '../hooks/usePreferences';
import { LIFT_GUIDES } from '../utils/liftGuides';
import { FormCheckHeader } from './FormCheckHeader';
import { PlacementDiagram } from './PlacementDiagram';

const CAMERA_OPTIONS = [
  { value: 'front', label: 'Front camera' },
  { value: 'back', label: 'Back camera' },
];

export function SetupView({ exercise, onStart, onClose }) {
  const guide = LIFT_GUIDES[exercise.formCheckLift];
  const { facing, updatePreferences } = usePreferences();
  return (
    <Screen
      header={<FormCheckHeader exercise={exercise} onClose={onClose} />}
      footer={<Button label="Start camera" color={colors.green} onPress={onStart} />}
    >
      <PlacementDiagram liftId={exercise.formCheckLift} />
      <SegmentedControl
        label="Camera"
        options={CAMERA_OPTIONS}
        value={facing}
        onChange={(value) => updatePreferences({ facing: value })}
      />
      <ListCard>
        <ListRow
          icon={Smartphone}
          iconColor={colors.green}
          title="Stand your phone upright"
          subtitle={`${guide.placement}. ${guide.framing}.`}
        />
        <ListRow
          icon={PersonStanding}
          iconColor={colors.green}
          title="Get into position"
          subtitle="Counting starts by itself, out loud."
        />
        <ListRow
          icon={Ruler}
          iconColor={colors.green}
          title={`Each rep gets a ${guide.rangeName} score`}
          subtitle={`100% is ${guide.standard}.`}
        />
      </ListCard>
      <Notice icon={ShieldCheck} message="No video is saved or leaves this phone." />
    </Screen>
  );
}

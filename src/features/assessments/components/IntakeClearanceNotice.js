import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { Notice } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { useAssessments } from '../hooks/useAssessments';
import { getClearanceAdvice } from '../utils/questionnaires/intake';

/** Renders nothing unless the latest intake advises a doctor or medical clearance. */
export function IntakeClearanceNotice() {
  const latestIntake = useAssessments().data?.intake?.[0];
  const advice = latestIntake && getClearanceAdvice(latestIntake.result);
  if (!advice) return null;
  return <Notice role="alert" icon={Stethoscope} color={colors.amber} message={advice} />;
}

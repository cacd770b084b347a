import { Badge } from '../../../shared/components';
import { colors } from '../../../shared/theme';

export function SessionBadges({ session }) {
  return (
    <>
      {session.status === 'in_progress' && <Badge label="In progress" color={colors.teal} />}
      {session.isReducedLoad && <Badge label="Lighter" color={colors.amber} />}
      {Boolean(session.editedAt) && <Badge label="Edited" />}
    </>
  );
}

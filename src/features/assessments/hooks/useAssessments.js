import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import { useRecords } from '../../../storage';

function groupByType(assessments) {
  return groupBy(orderBy(assessments, 'takenAt', 'desc'), 'type');
}

/** Queries the stored assessments by type, newest first. A type never taken is absent. */
export function useAssessments() {
  return useRecords('assessmentResults', undefined, { select: groupByType });
}

import * as bodyCollections from '../body/collections.js';
import { coachCheckIns } from '../coaching/collections.js';
import * as exerciseCollections from '../exercises/collections.js';
import * as nutritionCollections from '../nutrition/collections.js';
import { profiles } from '../profile/collections.js';
import * as programCollections from '../programs/collections.js';
import * as readinessCollections from '../readiness/collections.js';
import * as trainingCollections from '../training/collections.js';
import * as wellnessCollections from '../wellness/collections.js';

/**
 * A kind of record that syncs between the server and its owner's phones.
 *
 * @typedef {object} Collection
 * @property {string} name The name in the change feed and, in snake_case, the table name.
 * @property {string} [path] Mounts PUT and DELETE at `path/{id}`.
 * @property {boolean} [hasNaturalKey] The id is unique per user only, as a date is.
 * @property {Function} [prepareRecord] `(database, userId, record)` returns the record to store
 *   for a client's write. It fills server-owned fields and throws an HttpError to refuse.
 * @property {string} [isPreparedSql] A condition on the rows `incoming` and `owner` under which
 *   both hooks would change nothing. Such a write takes one statement instead of a transaction.
 * @property {Function} [updateRelatedRecords] `(database, userId, record)` runs after a
 *   client's write is accepted.
 */

/** @type {Collection[]} */
export const COLLECTIONS = Object.values({
  profiles,
  coachCheckIns,
  ...bodyCollections,
  ...exerciseCollections,
  ...nutritionCollections,
  ...programCollections,
  ...readinessCollections,
  ...trainingCollections,
  ...wellnessCollections,
});

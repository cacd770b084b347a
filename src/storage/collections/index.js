import * as bodyCollections from './body';
import * as coachingCollections from './coaching';
import * as exerciseCollections from './exercises';
import * as nutritionCollections from './nutrition';
import * as profileCollections from './profile';
import * as programCollections from './programs';
import * as readinessCollections from './readiness';
import * as trainingCollections from './training';
import * as wellnessCollections from './wellness';

/**
 * @typedef {object} Collection
 * @property {(record: object) => string} getPath The API path for PUT and DELETE.
 * @property {(record: object) => string} getPartitionKey
 * @property {object} defaults The value of each optional field, as the server returns it.
 * @property {string} [parentField] The field that holds the id of the record this one depends on.
 */

/** @type {Record<string, Collection>} */
export const COLLECTIONS = {
  ...bodyCollections,
  ...coachingCollections,
  ...exerciseCollections,
  ...nutritionCollections,
  ...profileCollections,
  ...programCollections,
  ...readinessCollections,
  ...trainingCollections,
  ...wellnessCollections,
};

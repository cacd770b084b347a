import { groupBy, keyBy } from 'lodash-es';
import { findRecords } from './repository.js';

const PAGE_SIZE = 2000;

async function attachRecords(transaction, userId, versions) {
  const recordsByCollection = {};
  for (const [name, group] of Object.entries(groupBy(versions, 'collection'))) {
    const ids = group.map(({ id }) => id);
    recordsByCollection[name] = keyBy(await findRecords(transaction, { name }, userId, ids), 'id');
  }
  return versions.map(({ collection, id, updatedAt, isEdit }) => {
    const records = recordsByCollection[collection];
    return {
      collection,
      id,
      updatedAt,
      isEdit,
      record: Object.hasOwn(records, id) ? records[id] : null,
    };
  });
}

/** Returns the page of `user`'s changes after the revision `cursor`, read from one snapshot. */
export function listChanges(database, user, cursor) {
  async function readPage(transaction) {
    const versions = await transaction('recordVersions')
      .where({ userId: user.id })
      .where('revision', '>', cursor)
      .orderBy('revision')
      .limit(PAGE_SIZE + 1);
    const page = versions.slice(0, PAGE_SIZE);
    const revision = page.at(-1)?.revision ?? cursor;
    const hasMore = versions.length > PAGE_SIZE;
    return {
      changes: await attachRecords(transaction, user.id, page),
      cursor: String(revision),
      hasMore,
      progress: hasMore ? Math.min(revision / user.revision, 1) : 1,
    };
  }

  return database.transaction(readPage, { isolationLevel: 'repeatable read', readOnly: true });
}

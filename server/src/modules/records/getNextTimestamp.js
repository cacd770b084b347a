/**
 * Returns the earliest `updatedAt` that supersedes the given one. The server uses it for derived
 * changes, so that they never win over an edit that a phone has yet to upload.
 */
export function getNextTimestamp(updatedAt) {
  return new Date(Date.parse(updatedAt) + 1).toISOString();
}

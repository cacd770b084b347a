export const programs = {
  getPath: ({ id }) => `/programs/${id}`,
  // A program is large, and launch needs only the active one.
  getPartitionKey: ({ id, status }) => (status === 'active' ? 'active' : id),
  defaults: {
    source: 'manual',
    assignedById: null,
    assignedByName: null,
    days: [],
    skippedDayIds: [],
  },
};

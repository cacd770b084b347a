export const bodyEntries = { name: 'bodyEntries', path: '/body-entries' };

/** The prefix of the two lists of links, which decide whether a link is active on this phone. */
export const LINK_LISTS_KEY = ['coachLinks'];
export const COACHES_KEY = [...LINK_LISTS_KEY, 'coaches'];
export const CLIENTS_KEY = [...LINK_LISTS_KEY, 'clients'];

/** The prefix of all data that is read under a link. The link's id follows it. */
export const LINK_DATA_KEY = ['coachLinkData'];

import { createContext, useContext } from 'react';

export const ApiContext = createContext(null);

/** Returns the API client: the account's when signed in, otherwise an anonymous one. */
export function useApi() {
  return useContext(ApiContext);
}

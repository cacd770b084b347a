import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const AuthContext = createContext(null);

export function useAuthState(selector) {
  return useStore(useContext(AuthContext).stateStore, selector);
}

export function useAuthActions() {
  return useContext(AuthContext).actions;
}

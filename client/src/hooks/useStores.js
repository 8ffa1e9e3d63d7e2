import {createContext, useContext} from 'react';

/** Holds the app's one SessionStore. */
export const SessionContext = createContext(null);
/** Holds the result of `createStores` for the open session. */
export const StoresContext = createContext(null);

export function useSessionStore() {
  return useContext(SessionContext);
}

export function useStores() {
  return useContext(StoresContext);
}

export function useAdapters() {
  return useSessionStore().adapters;
}

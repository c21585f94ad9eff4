import { createContext, useContext } from 'react';

/** Holds the Services object that `services/interfaces.js` documents. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}

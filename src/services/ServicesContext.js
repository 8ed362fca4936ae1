import {createContext, useContext} from 'react';

/** Holds the api module and the device capabilities that the entry point passes to App. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}

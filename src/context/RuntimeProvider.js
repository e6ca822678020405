import {createContext, useContext} from 'react';

export const RuntimeProvider = createContext(null);

export const useRuntime = () => useContext(RuntimeProvider);

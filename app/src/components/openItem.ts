import { createContext } from 'react';

/** The id of the idea or order that is open beside a list. */
export const OpenItemContext = createContext<string | undefined>(undefined);

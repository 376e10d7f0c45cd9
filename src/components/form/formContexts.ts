import { createContext } from 'react';

/** Saves the form that a field stands in. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

/** Counts the form's refused saves, so that an error that has not changed is shown again. */
export const RefusalsContext = createContext(0);

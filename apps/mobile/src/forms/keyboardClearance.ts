import { createContext } from 'react';

/** Sets how many pixels under the focused field stay clear of the keyboard, beyond its hint or error. */
export const KeyboardClearanceContext = createContext<(height: number) => void>(() => undefined);

import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls a field into view. Of the fields that ask after one submit `attempt`, the first wins. */
export const RevealContext = createContext<((field: View, attempt: number) => void) | undefined>(
  undefined,
);

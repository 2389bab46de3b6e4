import { createContext, type RefObject, use, useEffect, useRef } from 'react';
import type { View } from 'react-native';

/** The views of a form's fields that show an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

/** Returns a ref whose view is in `InvalidFieldsContext` while `isInvalid`. */
export function useInvalidFieldRef(isInvalid: boolean): RefObject<View | null> {
  const invalidFields = use(InvalidFieldsContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const view = viewRef.current;
    if (!isInvalid || !view) return;
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [invalidFields, isInvalid]);
  return viewRef;
}

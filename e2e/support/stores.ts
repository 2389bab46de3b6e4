import type * as Zustand from 'zustand';

const zustand = jest.requireActual<typeof Zustand>('zustand');
const resetFunctions = new Set<() => void>();

function createResettableStore(initializer: Zustand.StateCreator<unknown>) {
  // The store's own `set` bypasses the persist middleware, so a reset leaves the storage intact.
  return zustand.create((set, get, store) => {
    resetFunctions.add(() => set(store.getInitialState(), true));
    return initializer(set, get, store);
  });
}

/** zustand, with a `create` that records each store for `resetStores`. */
export const resettableZustand = {
  ...zustand,
  create: (initializer?: Zustand.StateCreator<unknown>) =>
    initializer ? createResettableStore(initializer) : createResettableStore,
};

export function resetStores() {
  resetFunctions.forEach((resetStore) => resetStore());
}

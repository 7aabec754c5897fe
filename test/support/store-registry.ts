const zustand = jest.requireActual('zustand');

const stores = [];

const track = (createStore) => (initializer) => {
  const store = createStore(initializer);
  stores.push(store);
  return store;
};

export const trackedZustand = {
  ...zustand,
  create: track(zustand.create),
  createStore: track(zustand.createStore),
};

/** Returns every store to its initial state, as a new process would. */
export const resetStores = () => stores.forEach((store) => store.setState(store.getInitialState(), true));

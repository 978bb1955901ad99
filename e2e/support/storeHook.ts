import type { Store, StoreEnhancer, StoreEnhancerStoreCreator } from '@reduxjs/toolkit';

declare global {
  interface Window {
    vieiroStore: Store;
    __REDUX_DEVTOOLS_EXTENSION_COMPOSE__: () => (...enhancers: StoreEnhancer[]) => StoreEnhancer;
  }
}

/** Runs in the page. Takes the app's store through the Redux DevTools extension point. */
export function exposeStore(): void {
  window.__REDUX_DEVTOOLS_EXTENSION_COMPOSE__ =
    () =>
    (...enhancers) =>
    (createStore) =>
    (reducer, preloadedState) => {
      const createEnhancedStore = enhancers.reduceRight<StoreEnhancerStoreCreator>(
        (innerCreator, enhancer) => enhancer(innerCreator),
        createStore,
      );
      const store = createEnhancedStore(reducer, preloadedState);
      window.vieiroStore = store as Store;
      return store as never;
    };
}

import type { ColorScheme } from '@vieiro/common/tokens';
import { useSyncExternalStore } from 'react';

const DARK_SCHEME_QUERY = '(prefers-color-scheme: dark)';

function subscribeToScheme(onChange: () => void): () => void {
  const query = matchMedia(DARK_SCHEME_QUERY);
  query.addEventListener('change', onChange);
  return () => query.removeEventListener('change', onChange);
}

export function useColorScheme(): ColorScheme {
  return useSyncExternalStore(subscribeToScheme, () =>
    matchMedia(DARK_SCHEME_QUERY).matches ? 'dark' : 'light',
  );
}

import type { Metrics } from 'react-native-safe-area-context';

const INSETS = { top: 50, right: 0, bottom: 24, left: 0 };

export function getSafeAreaMetrics(): Metrics {
  return {
    insets: INSETS,
    frame: { x: 0, y: 0, width: window.innerWidth, height: window.innerHeight },
  };
}

export function applySafeAreaInsets(): void {
  document.documentElement.style.setProperty('--inset-top', `${INSETS.top}px`);
  document.documentElement.style.setProperty('--inset-bottom', `${INSETS.bottom}px`);
}

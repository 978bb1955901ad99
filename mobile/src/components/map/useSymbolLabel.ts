import { useTranslation } from 'react-i18next';

import type { MapSymbol } from '../../utils/map/clusters';

/** Returns a function that gives a pin's or a cluster's name for screen readers. */
export function useSymbolLabel(): (symbol: MapSymbol) => string {
  const { t } = useTranslation('map');
  return (symbol) =>
    symbol.kind === 'pin' ? symbol.pin.label : t('cluster', { pinCount: symbol.pinCount });
}

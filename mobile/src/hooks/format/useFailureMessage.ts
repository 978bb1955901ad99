import { useTranslation } from 'react-i18next';
import type { ContentFailure } from '../../lib/content/contentErrors';
import { useNetworkState } from '../device/useNetworkState';

/** Returns a function that explains a failed request or download in the user's language. */
export function useFailureMessage(): (failure: ContentFailure) => string {
  const { t } = useTranslation();
  const { isWifi } = useNetworkState();
  return (failure) =>
    t(failure === 'offline' && isWifi ? 'failure.offlineOnWifi' : `failure.${failure}`);
}

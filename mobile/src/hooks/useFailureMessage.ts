import { useTranslation } from 'react-i18next';
import type { ContentFailure } from '../lib/content/contentErrors';

/** Returns a function that explains a failed request or download in the user's language. */
export function useFailureMessage(): (failure: ContentFailure) => string {
  const { t } = useTranslation();
  return (failure) => t(`failure.${failure}`);
}

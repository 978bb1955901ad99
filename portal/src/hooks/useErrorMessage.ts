import { useTranslation } from 'react-i18next';
import { ApiError, NetworkError } from '../api/errors';

const FAILURES_BY_STATUS: Partial<Record<number, 'notFound' | 'tooLarge' | 'rateLimited'>> = {
  404: 'notFound',
  413: 'tooLarge',
  429: 'rateLimited',
};

/** Returns a function that explains a failed request in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (error instanceof NetworkError) return t('failure.offline');
    if (!(error instanceof ApiError)) return t('failure.unexpected');
    if (error.status >= 500) return t('failure.server');
    return t(`failure.${FAILURES_BY_STATUS[error.status] ?? 'refused'}`);
  };
}

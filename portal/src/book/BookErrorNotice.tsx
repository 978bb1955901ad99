import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../api/errors';
import { ErrorNotice, Notice } from '../components/Notice';

const ERROR_CODES = ['no_entries', 'book_too_large', 'book_in_progress', 'too_many_books'] as const;

export function BookErrorNotice({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation('book');
  const code = ERROR_CODES.find((candidate) => hasErrorCode(error, candidate));
  return code ? (
    <Notice tone="danger">{t(`errors.${code}`)}</Notice>
  ) : (
    <ErrorNotice error={error} />
  );
}

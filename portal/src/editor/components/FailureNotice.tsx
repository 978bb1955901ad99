import type { ReactNode } from 'react';
import { ApiError } from '../../api/errors';
import { ErrorNotice, Notice } from '../../components/Notice';

/** For refused input, shows the server's own explanation, which names the cause. */
export function FailureNotice({ error }: { error: unknown }): ReactNode {
  if (error instanceof ApiError && [400, 422].includes(error.status)) {
    return <Notice tone="danger">{error.detail}</Notice>;
  }
  return <ErrorNotice error={error} />;
}

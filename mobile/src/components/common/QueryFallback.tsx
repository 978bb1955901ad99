import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Signpost from 'lucide-react-native/icons/signpost';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureMessage } from '../../hooks/format/useFailureMessage';
import { classifyContentFailure } from '../../lib/content/contentErrors';
import { EmptyState } from './EmptyState';
import type { Action } from './Notice';
import { Skeleton } from './Skeleton';

interface QueryFallbackProps {
  query: UseQueryResult<unknown>;
  /** Offered when the record is gone. */
  removedAction?: Action;
}

/** What shows while `query` has no data: a skeleton, its error, or that the record is gone. */
export function QueryFallback({ query, removedAction }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  if (query.isPending || query.isFetching) return <Skeleton />;
  if (!query.isError)
    return <EmptyState Icon={Signpost} title={t('removed')} action={removedAction} />;
  const failure = classifyContentFailure(query.error);
  return (
    <EmptyState
      Icon={failure === 'device' ? Smartphone : CloudOff}
      title={t('failure.title')}
      text={getFailureMessage(failure)}
      action={{ label: t('actions.retry'), onPress: () => void query.refetch() }}
    />
  );
}

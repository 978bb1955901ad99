import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { publicApi, readData } from '../../api/client';
import { hasErrorStatus } from '../../api/errors';
import { Notice } from '../../components/Notice';

interface UnpublishedNoticeProps {
  resourceId: string;
  /** The consequence, or the likely cause. */
  children: string;
}

/** Renders nothing unless the current package lacks the resource. */
export function UnpublishedNotice({ resourceId, children }: UnpublishedNoticeProps): ReactNode {
  const params = { path: { resourceId } };
  const { error } = useQuery({
    queryKey: ['editor', 'publishedResource', resourceId],
    queryFn: () => readData(publicApi.GET('/content/resources/{resourceId}', { params })),
  });
  return (
    hasErrorStatus(error, 404) && (
      <Notice tone="warning">This place is not in the published guide. {children}</Notice>
    )
  );
}

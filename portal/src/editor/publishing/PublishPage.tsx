import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '@vieiro/common/api/types';
import { RotateCw, Send } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { api, readData } from '../../api/client';
import { hasErrorStatus } from '../../api/errors';
import { queryClient } from '../../api/queryClient';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { FailureNotice } from '../components/FailureNotice';
import { reviewQuery, useEditorMutation } from '../queries';
import { ChangeList } from './ChangeList';
import { DraftSummary } from './DraftSummary';
import { PackageHistory } from './PackageHistory';

type PublicationTarget = { draftSha256: string } | { restoredVersion: number };

function requestPublication(target: PublicationTarget): Promise<Schemas['PublicationResult']> {
  if ('draftSha256' in target) return readData(api.POST('/editor/packages', { body: target }));
  return readData(
    api.POST('/editor/packages/{version}/restore', {
      params: { path: { version: target.restoredVersion } },
    }),
  );
}

async function publishPackage(target: PublicationTarget): Promise<Schemas['PublicationResult']> {
  const result = await requestPublication(target);
  void queryClient.invalidateQueries({ queryKey: ['content'] });
  return result;
}

function getConfirmationTexts(
  target: PublicationTarget,
): Record<'title' | 'text' | 'confirmLabel', string> {
  if ('draftSha256' in target) {
    return {
      title: 'Publish these changes?',
      text: 'Phones download the new version the next time they are on Wi-Fi.',
      confirmLabel: 'Publish now',
    };
  }
  return {
    title: `Restore version ${target.restoredVersion}?`,
    text: 'It is published again as a new version, with today’s events. Later edits are kept, and count as unpublished changes.',
    confirmLabel: 'Restore',
  };
}

export function PublishPage(): ReactNode {
  const query = useQuery(reviewQuery);
  const publication = useEditorMutation(publishPackage);
  const [target, setTarget] = useState<PublicationTarget | null>(null);
  const review = query.data;

  const publishButton = review?.hasChanges && (
    <Button
      variant="highlight"
      icon={Send}
      isBusy={query.isFetching}
      disabled={review.problems.length > 0}
      onClick={() => setTarget({ draftSha256: review.draftSha256 })}
    >
      Publish version {(review.publishedVersion ?? 0) + 1}
    </Button>
  );

  return (
    <Page
      title="Publish"
      subtitle="Routes, stages and places reach pilgrims as a numbered version of the guide."
      actions={
        <Button
          variant="quiet"
          icon={RotateCw}
          isBusy={query.isFetching}
          onClick={() => query.refetch()}
        >
          Check again
        </Button>
      }
    >
      <DraftSummary query={query} action={publishButton} />
      <ErrorNotice error={query.error} />
      <PublicationOutcome result={publication.data} error={publication.error} />
      {review?.problems.map((problem) => (
        <Notice key={problem} tone="danger">
          {problem}
        </Notice>
      ))}
      {review?.changes.map((changes) => (
        <ChangeList key={changes.name} changes={changes} />
      ))}
      <PackageHistory onRestore={(restoredVersion) => setTarget({ restoredVersion })} />
      {target && (
        <ConfirmDialog
          {...getConfirmationTexts(target)}
          isBusy={publication.isPending}
          onClose={() => setTarget(null)}
          onConfirm={() => publication.mutate(target, { onSettled: () => setTarget(null) })}
        />
      )}
    </Page>
  );
}

function PublicationOutcome({
  result,
  error,
}: {
  result?: Schemas['PublicationResult'];
  error: unknown;
}): ReactNode {
  if (hasErrorStatus(error, 409))
    return (
      <Notice tone="warning">
        Not published: the content changed while you were reviewing it. Check the updated list, then
        publish again.
      </Notice>
    );
  if (!result) return <FailureNotice error={error} />;
  const { version } = result.package;
  return (
    <Notice tone="success">
      {result.isNew
        ? `Version ${version} is published.`
        : `Version ${version} already has this content.`}
    </Notice>
  );
}

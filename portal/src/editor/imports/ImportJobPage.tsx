import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Schemas } from '@vieiro/common/api/types';
import { Check, Send, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';
import { api, readData } from '../../api/client';
import { Button, LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/States';
import { useEditorMutation } from '../queries';
import { getJobTitle, isJobRunning, POLL_INTERVAL_MS } from './importJobs';
import { ImportReportView } from './ImportReportView';

type ImportJob = Schemas['ImportJob'];

export function ImportJobPage(): ReactNode {
  const { id = '' } = useParams();
  const params = { path: { id } };
  const queryKey = ['editorImport', id];
  const navigate = useNavigate();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey,
    queryFn: () => readData(api.GET('/editor/imports/{id}', { params })),
    refetchInterval: ({ state }) =>
      state.data && isJobRunning(state.data) ? POLL_INTERVAL_MS : false,
  });
  const application = useEditorMutation(() =>
    api
      .POST('/editor/imports/{id}/apply', { params })
      .finally(() => queryClient.invalidateQueries({ queryKey })),
  );
  const removal = useEditorMutation(() => api.DELETE('/editor/imports/{id}', { params }));

  const discardButton = (
    <Button
      variant="quiet"
      icon={Trash2}
      isBusy={removal.isPending}
      onClick={() => removal.mutate(undefined, { onSuccess: () => navigate('/editor/imports') })}
    >
      Discard
    </Button>
  );
  const actions: Record<ImportJob['status'], ReactNode> = {
    checking: discardButton,
    checked: (
      <>
        {discardButton}
        <Button icon={Check} isBusy={application.isPending} onClick={() => application.mutate()}>
          Apply import
        </Button>
      </>
    ),
    applying: null,
    applied: (
      <LinkButton to="/editor/publish" icon={Send}>
        Review and publish
      </LinkButton>
    ),
    failed: discardButton,
  };

  return (
    <QueryView query={query}>
      {(job) => (
        <Page
          title="Import"
          subtitle={getJobTitle(job)}
          back={{ to: '/editor/imports', label: 'Imports' }}
          actions={actions[job.status]}
        >
          <ErrorNotice error={application.error ?? removal.error ?? query.error} />
          <JobStatus {...job} />
          {job.report && <ImportReportView report={job.report} />}
        </Page>
      )}
    </QueryView>
  );
}

function JobStatus({ status, error, progress }: ImportJob): ReactNode {
  if (status === 'failed')
    return (
      <Notice tone="danger">
        <strong>Nothing was imported.</strong> {error}
      </Notice>
    );
  if (status === 'checked')
    return (
      <Notice>
        This is a dry run: nothing has changed yet. Applying leaves out the rejected rows.
      </Notice>
    );
  if (status === 'applied')
    return <Notice tone="success">The import is applied. Pilgrims see it once you publish.</Notice>;
  return (
    <Card title={status === 'checking' ? 'Checking the files' : 'Applying the import'}>
      <progress
        aria-label="Progress"
        value={progress ? progress.finishedCount + 0.5 : 0}
        max={progress?.stepCount ?? 1}
      />
      <p role="status">{progress?.step ?? 'Waiting to start'}…</p>
      <p className="muted small">This can take a minute. It goes on if you leave the page.</p>
    </Card>
  );
}

import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '@vieiro/common/api/types';
import { FileText, FileUp } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import templateUrl from '../../../../docs/place-list-template.csv?url';
import { api, readData } from '../../api/client';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/States';
import { createTableHelper, DataTable } from '../components/DataTable';
import { FailureNotice } from '../components/FailureNotice';
import { buildFormData, FileButton } from '../components/FileButton';
import { FileDropZone } from '../components/FileDropZone';
import { RecordLink } from '../components/RecordLink';
import { Timestamp } from '../components/Timestamp';
import { useEditorMutation } from '../queries';
import { getJobTitle, ImportStatusBadge, isJobRunning, POLL_INTERVAL_MS } from './importJobs';
import styles from './imports.module.css';

const helper = createTableHelper<Schemas['ImportJobSummary']>();
const COLUMNS = helper.columns([
  helper.accessor(getJobTitle, {
    header: 'Files',
    cell: ({ row, getValue }) => (
      <RecordLink to={row.original.id} icon={FileText} title={getValue()} />
    ),
  }),
  helper.accessor('createdAt', {
    header: 'Uploaded',
    cell: ({ getValue }) => <Timestamp value={getValue()} />,
  }),
  helper.accessor('status', {
    header: 'Status',
    cell: ({ row }) => <ImportStatusBadge {...row.original} />,
  }),
]);

function uploadFiles(files: File[]): Promise<Schemas['ImportJob']> {
  return readData(
    api.POST('/editor/imports', {
      body: { files: files.map(({ name }) => name) },
      bodySerializer: () => buildFormData('files', files),
    }),
  );
}

export function ImportListPage(): ReactNode {
  const navigate = useNavigate();
  const upload = useEditorMutation(uploadFiles);
  const query = useQuery({
    queryKey: ['editor', 'imports'],
    queryFn: () => readData(api.GET('/editor/imports')),
    refetchInterval: ({ state }) => (state.data?.some(isJobRunning) ? POLL_INTERVAL_MS : false),
  });

  function startUpload(files: File[]): void {
    upload.mutate(files, { onSuccess: (job) => navigate(job.id) });
  }

  return (
    <Page title="Imports" subtitle="Files are checked first. Nothing changes until you apply them.">
      <FileDropZone className={styles.dropZone} isBusy={upload.isPending} onDrop={startUpload}>
        <h2>Drop files here</h2>
        <p className="muted">
          Tracks (GPX, KML, KMZ), registers and lists of places (CSV, XLSX, JSON), OpenStreetMap
          extracts, or a photo manifest with its photos. Up to 100 MB in all.
        </p>
        <FileButton icon={FileUp} isBusy={upload.isPending} onSelect={startUpload}>
          Choose files
        </FileButton>
        <a href={templateUrl} download="place-list-template.csv">
          Download the CSV template for a list of places
        </a>
      </FileDropZone>
      <FailureNotice error={upload.error} />
      <QueryView query={query}>
        {(jobs) =>
          jobs.length > 0 && <DataTable label="Recent imports" columns={COLUMNS} rows={jobs} />
        }
      </QueryView>
    </Page>
  );
}

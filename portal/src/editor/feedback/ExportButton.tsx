import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { api, readData } from '../../api/client';
import { saveFile } from '../../api/saveFile';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';

export function ExportButton({ table }: { table: 'feedback' | 'survey' }): ReactNode {
  const download = useMutation({
    mutationFn: () =>
      readData(
        api.GET('/editor/exports/{table}', { params: { path: { table } }, parseAs: 'blob' }),
      ),
    onSuccess: (content) => saveFile(content, `vieiro-${table}.csv`),
  });
  return (
    <>
      <ErrorNotice error={download.error} />
      <Button
        variant="secondary"
        icon={Download}
        isBusy={download.isPending}
        onClick={() => download.mutate()}
      >
        Export CSV
      </Button>
    </>
  );
}

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { toMadridTime } from '@vieiro/common/time/madrid';
import { Download, RotateCw, Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, readData } from '../api/client';
import { saveFile } from '../api/saveFile';
import { Button, IconButton } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Notice } from '../components/Notice';
import { useFormat } from '../hooks/useFormat';
import styles from './book.module.css';
import { BookErrorNotice } from './BookErrorNotice';
import { booksQuery, isUnfinished, type Book } from './queries';

export function BookListItem({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation(['book', 'common']);
  const { formatDateWithYear, formatSize } = useFormat();
  const queryClient = useQueryClient();
  const [isDeleting, setIsDeleting] = useState(false);
  const params = { path: { id: book.id } };
  const onSettled = () => queryClient.invalidateQueries(booksQuery);
  const retry = useMutation({
    mutationFn: () => api.POST('/books/{id}/retry', { params }),
    onSettled,
  });
  const deletion = useMutation({
    mutationFn: () => api.DELETE('/books/{id}', { params }),
    onSettled,
  });
  const download = useMutation({
    mutationFn: () => readData(api.GET('/books/{id}/pdf', { params, parseAs: 'blob' })),
    onSuccess: (pdf) => saveFile(pdf, `${book.title}.pdf`),
  });
  const details = [
    formatDateWithYear(toMadridTime(Date.parse(book.createdAt)).date),
    t('entryCount', { count: book.entryCount }),
    book.sizeBytes && formatSize(book.sizeBytes),
  ];

  return (
    <li className={`stack ${styles.book}`}>
      <div className="row">
        <img src="/mark.svg" alt="" className={styles.thumbnail} />
        <div className={styles.bookText}>
          <h3>{book.title}</h3>
          <p className="muted small">{details.filter(Boolean).join(' · ')}</p>
        </div>
        {book.status === 'ready' && (
          <Button icon={Download} isBusy={download.isPending} onClick={() => download.mutate()}>
            {t('list.download')}
          </Button>
        )}
        {book.status === 'failed' && book.failure !== 'no_entries' && (
          <Button
            variant="secondary"
            icon={RotateCw}
            isBusy={retry.isPending}
            onClick={() => retry.mutate()}
          >
            {t('common:actions.retry')}
          </Button>
        )}
        <IconButton
          icon={Trash2}
          label={t('list.delete', { title: book.title })}
          onClick={() => setIsDeleting(true)}
        />
      </div>
      {isUnfinished(book) && (
        <label className="stack tight muted small">
          <progress max={100} value={book.progressPercent} />
          {book.status === 'queued'
            ? t('list.queued')
            : t('list.rendering', { percent: book.progressPercent })}
        </label>
      )}
      {book.failure && (
        <Notice tone="danger">
          {t(book.failure === 'no_entries' ? 'list.entriesDeleted' : 'list.failed')}
        </Notice>
      )}
      <BookErrorNotice error={download.error ?? retry.error} />
      {isDeleting && (
        <ConfirmDialog
          title={t('list.delete', { title: book.title })}
          text={t('list.deleteText')}
          confirmLabel={t('common:actions.delete')}
          isDestructive
          isBusy={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate()}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </li>
  );
}

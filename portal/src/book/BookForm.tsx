import { joiResolver } from '@hookform/resolvers/joi';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Joi from 'joi';
import { BookOpen } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../api/client';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { TextField } from '../components/Field';
import { Notice } from '../components/Notice';
import { UnsavedChangesGuard } from '../components/UnsavedChangesGuard';
import { useFormat } from '../hooks/useFormat';
import { useLanguage } from '../hooks/useLanguage';
import styles from './book.module.css';
import { BookErrorNotice } from './BookErrorNotice';
import { CoverPreview } from './CoverPreview';
import { EntryPicker } from './EntryPicker';
import { booksQuery, diaryQuery, type DiaryEntry } from './queries';

const MAX_COVER_TEXT_LENGTH = 80;

/** An empty date leaves that end of the range open. */
type BookFormValues = Record<'title' | 'author' | 'firstDate' | 'lastDate', string>;

const BOOK_SCHEMA = Joi.object<BookFormValues>({
  title: Joi.string().trim().max(MAX_COVER_TEXT_LENGTH).required(),
  author: Joi.string().trim().max(MAX_COVER_TEXT_LENGTH).allow(''),
}).unknown();

export function BookForm({
  entries,
  isRendering,
}: {
  entries: DiaryEntry[];
  isRendering: boolean;
}): ReactNode {
  const { t } = useTranslation(['book', 'common']);
  const language = useLanguage();
  const { formatDateWithYear } = useFormat();
  const queryClient = useQueryClient();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const { register, handleSubmit, watch, reset, formState } = useForm<BookFormValues>({
    resolver: joiResolver(BOOK_SCHEMA),
    defaultValues: { title: t('form.defaultTitle'), author: '', firstDate: '', lastDate: '' },
  });
  const { errors, dirtyFields } = formState;
  const { title, author, firstDate, lastDate } = watch();
  const datedEntries = entries.filter(
    ({ localDate }) => localDate >= firstDate && (!lastDate || localDate <= lastDate),
  );
  const chosenEntries = datedEntries.filter(({ id }) => !excludedIds.includes(id));
  const photos = chosenEntries.flatMap((entry) => entry.photos);
  const endDates = new Set(
    [chosenEntries[0], chosenEntries.at(-1)].flatMap((entry) => entry?.localDate ?? []),
  );
  const textRule = t('common:textRule', { length: MAX_COVER_TEXT_LENGTH });

  const creation = useMutation({
    mutationFn: ({ title, author }: BookFormValues) =>
      api.POST('/books', {
        body: { title, author, language, entryIds: chosenEntries.map(({ id }) => id) },
      }),
    onSuccess: (_response, values) => {
      reset(values);
      window.scrollTo({ top: 0 });
    },
    // The phone may have deleted a chosen entry.
    onError: () => queryClient.invalidateQueries(diaryQuery),
    onSettled: () => queryClient.invalidateQueries(booksQuery),
  });

  return (
    <form
      className={styles.form}
      noValidate
      onSubmit={handleSubmit((values) => creation.mutate(values))}
    >
      <div className="stack">
        <Card title={t('form.cover')}>
          <div className="columns">
            <TextField
              label={t('form.title')}
              error={errors.title && textRule}
              {...register('title')}
            />
            <TextField
              label={t('form.author')}
              autoComplete="name"
              error={errors.author && textRule}
              {...register('author')}
            />
          </div>
        </Card>
        <Card title={t('form.entries')}>
          <div className="columns compact">
            <TextField label={t('form.firstDate')} type="date" {...register('firstDate')} />
            <TextField label={t('form.lastDate')} type="date" {...register('lastDate')} />
          </div>
          <EntryPicker entries={datedEntries} excludedIds={excludedIds} onChange={setExcludedIds} />
          {chosenEntries.length === 0 && <Notice tone="warning">{t('errors.no_entries')}</Notice>}
        </Card>
      </div>
      <div className={`stack ${styles.summary}`}>
        <CoverPreview
          title={title}
          author={author}
          dates={[...endDates].map(formatDateWithYear).join(' – ')}
          entries={chosenEntries}
        />
        <p className="muted small">
          A5 · {t('entryCount', { count: chosenEntries.length })} ·{' '}
          {t('photoCount', { count: photos.length })}
        </p>
        {photos.some(({ remoteUrl }) => !remoteUrl) && (
          <Notice tone="warning">{t('form.photosPending')}</Notice>
        )}
        <BookErrorNotice error={creation.error} />
        <Button
          type="submit"
          icon={BookOpen}
          disabled={chosenEntries.length === 0}
          isBusy={creation.isPending || isRendering}
        >
          {t('form.create')}
        </Button>
      </div>
      <UnsavedChangesGuard isDirty={Boolean(dirtyFields.title || dirtyFields.author)} />
    </form>
  );
}

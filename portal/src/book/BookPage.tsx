import { useQuery } from '@tanstack/react-query';
import { BookOpen } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ErrorNotice } from '../components/Notice';
import { Page } from '../components/Page';
import { EmptyState, QueryView } from '../components/States';
import styles from './book.module.css';
import { BookForm } from './BookForm';
import { BookListItem } from './BookListItem';
import { booksQuery, diaryQuery, isUnfinished } from './queries';

export function BookPage(): ReactNode {
  const { t } = useTranslation('book');
  const diary = useQuery(diaryQuery);
  const { data: books = [], error } = useQuery(booksQuery);
  return (
    <Page title={t('title')} subtitle={t('subtitle')}>
      {!diary.isError && <ErrorNotice error={error} />}
      {books.length > 0 && (
        <Card title={t('list.title')}>
          <ul className={styles.list}>
            {books.map((book) => (
              <BookListItem key={book.id} book={book} />
            ))}
          </ul>
        </Card>
      )}
      <QueryView query={diary}>
        {(entries) =>
          entries.length > 0 ? (
            <BookForm entries={entries} isRendering={books.some(isUnfinished)} />
          ) : (
            <EmptyState
              icon={BookOpen}
              title={t('empty.title')}
              text={t('empty.text')}
              action={
                <Button
                  variant="secondary"
                  isBusy={diary.isFetching}
                  onClick={() => diary.refetch()}
                >
                  {t('empty.check')}
                </Button>
              }
            />
          )
        }
      </QueryView>
    </Page>
  );
}

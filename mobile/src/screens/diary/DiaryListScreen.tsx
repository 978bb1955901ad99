import { FlashList } from '@shopify/flash-list';
import { SPACING } from '@vieiro/common/tokens';
import BookOpen from 'lucide-react-native/icons/book-open';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { CardSkeleton } from '../../components/common/Skeleton';
import { BookCard } from '../../components/diary/BookCard';
import { DiaryListItem } from '../../components/diary/DiaryListItem';
import { DiaryNotices } from '../../components/diary/DiaryNotices';
import { useAccountId } from '../../hooks/account/useAccountId';
import { useSignInPrompt } from '../../hooks/account/useSignInPrompt';
import { useDiaryEntries } from '../../hooks/diary/useDiary';
import { useDiaryExport } from '../../hooks/diary/useDiaryExport';
import type { ScreenProps } from '../../navigation/screenParams';
import type { DiaryEntry } from '../../utils/diary/entry';

const PAGE_SIZE = 50;
/** The book's card follows this many entries, so that it stays in reach in a long diary. */
const BOOK_INDEX = 3;

type Row = DiaryEntry | 'book';

function getRowType(row: Row): string {
  if (row === 'book') return row;
  return row.content.photoIds.length > 0 ? 'photos' : 'text';
}

function RowSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

export function DiaryListScreen({ navigation }: ScreenProps<'DiaryList'>): ReactNode {
  const { t } = useTranslation(['diary', 'common', 'account']);
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const query = useDiaryEntries(maxCount);
  const entries = query.data;
  const isAnonymous = useAccountId() === null;
  const diaryExport = useDiaryExport();
  useSignInPrompt();
  const title = t('common:tabs.diary');
  const addAction = {
    label: t('add'),
    Icon: Plus,
    onPress: () => navigation.navigate('DiaryEditor'),
  };

  if (!entries) {
    return (
      <Screen kind="tab" title={title}>
        {query.isPending ? <CardSkeleton /> : <QueryFallback query={query} />}
      </Screen>
    );
  }
  if (entries.length === 0) {
    return (
      <Screen kind="tab" title={title}>
        <DiaryNotices />
        <EmptyState
          Icon={NotebookPen}
          title={t('empty.title')}
          text={t('empty.text')}
          action={addAction}
        />
        {isAnonymous && (
          <Notice
            Icon={BookOpen}
            text={t('book.needsAccount')}
            action={{
              label: t('account:signIn.action'),
              onPress: () => navigation.navigate('SignIn'),
            }}
          />
        )}
      </Screen>
    );
  }

  const rows: Row[] = [...entries.slice(0, BOOK_INDEX), 'book', ...entries.slice(BOOK_INDEX)];
  return (
    <Screen kind="tab" title={title} isScrollable={false}>
      <FlashList
        data={rows}
        keyExtractor={(row) => (row === 'book' ? row : row.id)}
        getItemType={getRowType}
        renderItem={({ item }) =>
          item === 'book' ? <BookCard diaryExport={diaryExport} /> : <DiaryListItem entry={item} />
        }
        // By default the list would keep a new entry scrolled out of view above the first one.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={DiaryNotices}
        ItemSeparatorComponent={RowSeparator}
        contentContainerStyle={styles.content}
        onEndReachedThreshold={2}
        onEndReached={() => setMaxCount(Math.max(maxCount, entries.length + PAGE_SIZE))}
      />
      <Button variant="floating" {...addAction} style={styles.addButton} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: 88 },
  separator: { height: SPACING.md },
  addButton: { right: SPACING.lg },
});

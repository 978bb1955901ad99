import { useQuery } from '@tanstack/react-query';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { FallbackScreen } from '../../components/common/FallbackScreen';
import { Screen } from '../../components/common/Screen';
import { EntryForm } from '../../components/diary/EntryForm';
import { useAccountId } from '../../hooks/account/useAccountId';
import { useRuntime } from '../../hooks/useRuntime';
import { openEntryDraft, openNewDraft } from '../../lib/diary/editing';
import type { ScreenProps } from '../../navigation/screenParams';

export function DiaryEditorScreen({ route }: ScreenProps<'DiaryEditor'>): ReactNode {
  const { t } = useTranslation('diary');
  const runtime = useRuntime();
  const userId = useAccountId();
  const entryId = route.params?.entryId;
  const query = useQuery({
    queryKey: ['diaryEditor', route.key],
    queryFn: () =>
      entryId ? openEntryDraft(runtime, userId, entryId) : openNewDraft(runtime, userId),
    gcTime: 0,
  });

  if (query.data) return <EntryForm initialDraft={query.data} />;
  if (!query.isSuccess) return <FallbackScreen kind="modal" query={query} />;
  return (
    <Screen kind="modal" title="">
      <EmptyState Icon={NotebookPen} title={t('removed')} />
    </Screen>
  );
}

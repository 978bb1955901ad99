import { joiResolver } from '@hookform/resolvers/joi';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { countCodePoints } from '@vieiro/common/text/codePoints';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDraftAutosave } from '../../hooks/diary/useDraftAutosave';
import { useEntryPhotoPicker } from '../../hooks/diary/useEntryPhotoPicker';
import { useFormatEntryDate } from '../../hooks/diary/useFormatEntryDate';
import { useFormat } from '../../hooks/format/useFormat';
import { useRuntime } from '../../hooks/useRuntime';
import { deleteEntry, discardDraft, saveDraft } from '../../lib/diary/editing';
import { createEntrySchema } from '../../lib/diary/entrySchema';
import {
  hasUnsavedChanges,
  MAX_TEXT_LENGTH,
  type DiaryDraft,
  type EntryContent,
} from '../../utils/diary/entry';
import { Button } from '../common/Button';
import { DiscardGuard } from '../common/DiscardGuard';
import { FormField } from '../common/FormField';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { DeleteEntryButton } from './DeleteEntryButton';
import { PhotoEditor } from './PhotoEditor';
import { PlaceEditor } from './PlaceEditor';

export function EntryForm({ initialDraft }: { initialDraft: DiaryDraft }): ReactNode {
  const { t } = useTranslation('diary');
  const { t: tCommon } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { formatNumber } = useFormat();
  const formatEntryDate = useFormatEntryDate();
  const form = useForm<EntryContent>({
    resolver: joiResolver(createEntrySchema(t)),
    defaultValues: initialDraft.content,
  });
  const { control, getValues, setValue, clearErrors } = form;
  const content = useWatch({ control }) as EntryContent;
  const draft = { ...initialDraft, content };
  const getDraft = useCallback(
    () => ({ ...initialDraft, content: getValues() }),
    [getValues, initialDraft],
  );
  const hasAutosaveFailed = useDraftAutosave(content, getDraft);
  const photoPicker = useEntryPhotoPicker(getDraft, (photoId) => {
    setValue('photoIds', [...getValues('photoIds'), photoId]);
    clearErrors('text');
  });

  const saving = useMutation({
    mutationFn: (values: EntryContent) => saveDraft(runtime, { ...initialDraft, content: values }),
  });
  const deletion = useMutation({ mutationFn: () => deleteEntry(runtime, draft.id) });
  const discarding = useMutation({ mutationFn: () => discardDraft(runtime, draft.id) });
  const isDone = saving.isSuccess || deletion.isSuccess;
  // Closes after the render that lifts the discard guard.
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  // An earlier autosave may hold changes that were since undone.
  const hasChanges = hasUnsavedChanges(draft);
  const discardOnClose = discarding.mutate;
  useEffect(() => {
    if (hasChanges || isDone) return undefined;
    return navigation.addListener('beforeRemove', () => discardOnClose());
  }, [discardOnClose, hasChanges, isDone, navigation]);

  const isNew = initialDraft.baseContent === null;
  const isResumed = hasUnsavedChanges(initialDraft);
  return (
    <Screen
      kind="modal"
      title={formatEntryDate(draft.localDate)}
      footer={
        <>
          {(saving.isError || deletion.isError || hasAutosaveFailed) && (
            <Notice tone="danger" text={tCommon('failure.device')} />
          )}
          <Button
            label={tCommon('actions.save')}
            isBusy={saving.isPending}
            disabled={photoPicker.isAdding || isDone}
            onPress={form.handleSubmit((values) => saving.mutate(values))}
          />
        </>
      }
    >
      {isResumed && <Notice tone="success" text={t('draft.restored')} />}
      <FormField
        multiline
        control={control}
        name="text"
        label={t('editor.text')}
        placeholder={t('editor.placeholder')}
        hint={`${formatNumber(countCodePoints(content.text))} / ${formatNumber(MAX_TEXT_LENGTH)}`}
        style={styles.text}
      />
      <PhotoEditor
        photoIds={content.photoIds}
        picker={photoPicker}
        onRemove={(photoId) =>
          setValue(
            'photoIds',
            content.photoIds.filter((id) => id !== photoId),
          )
        }
      />
      <PlaceEditor form={form} fillsStage={isNew && !isResumed} />
      {!isNew && (
        <DeleteEntryButton isBusy={deletion.isPending} onConfirm={() => deletion.mutate()} />
      )}
      <DiscardGuard hasChanges={hasChanges && !isDone} onDiscard={() => discarding.mutate()} />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 200, maxHeight: 320, lineHeight: 23 } });

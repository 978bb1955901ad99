import { useIsMutating, useQuery } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { Check } from 'lucide-react';
import { Fragment, type ReactNode } from 'react';
import { FormProvider, useFormState, useWatch } from 'react-hook-form';
import { useLocation, useNavigate, useParams } from 'react-router';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/States';
import { SAVED_STATE, UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { FailureNotice } from '../components/FailureNotice';
import { getFieldLabel } from '../labels';
import { PHOTO_UPLOAD_KEY } from '../queries';
import type { FormValues } from './changes';
import { ConflictPanel } from './ConflictPanel';
import styles from './RecordForm.module.css';
import { SourceValuesContext } from './SourceNote';
import type { RecordFormState } from './useRecordForm';

interface RecordFormProps<Draft, Values extends FormValues> {
  state: RecordFormState<Draft, Values>;
  /** What the catalog or the imports say. A field that differs is marked as a correction. */
  sourceValues?: Partial<Values> | null;
  /** Says when pilgrims will see the saved record. */
  savedText: string;
  children: ReactNode;
}

export function RecordForm<Draft, Values extends FormValues>({
  state,
  sourceValues,
  savedText,
  children,
}: RecordFormProps<Draft, Values>): ReactNode {
  return (
    <FormProvider {...state.form}>
      <SourceValuesContext value={sourceValues ?? {}}>
        <form className="stack" noValidate onSubmit={state.form.handleSubmit(state.submit)}>
          {state.conflict && <ConflictPanel changes={state.conflict} />}
          {children}
          <SaveBar state={state} savedText={savedText} />
        </form>
      </SourceValuesContext>
    </FormProvider>
  );
}

function SaveBar<Draft, Values extends FormValues>({
  state,
  savedText,
}: Pick<RecordFormProps<Draft, Values>, 'state' | 'savedText'>): ReactNode {
  const isDirty = !isEqual(useWatch(), state.storedValues);
  const isUploading = useIsMutating({ mutationKey: PHOTO_UPLOAD_KEY }) > 0;
  const canSave = !isUploading && (isDirty || state.conflict !== null);
  const invalidNames = Object.keys(useFormState().errors);
  const wasJustCreated = isEqual(useLocation().state, SAVED_STATE);

  function getStatusText(): string {
    if (isUploading) return 'Uploading photos…';
    if (invalidNames.length > 0)
      return `Not saved. Check: ${invalidNames.map(getFieldLabel).join(', ')}`;
    if (isDirty) return 'Unsaved changes';
    return state.isSaved || wasJustCreated ? `Saved. ${savedText}` : 'No changes';
  }

  return (
    <div className={styles.saveBar}>
      <FailureNotice error={state.error} />
      <div className={styles.saveRow}>
        <p role="status" data-invalid={invalidNames.length > 0}>
          {getStatusText()}
        </p>
        <Button type="submit" icon={Check} isBusy={state.isSaving} disabled={!canSave}>
          Save
        </Button>
      </div>
      <UnsavedChangesGuard isDirty={isDirty || isUploading} />
    </div>
  );
}

interface DraftLoaderProps<Draft> {
  kind: string;
  fetchDraft: (id: string) => Promise<Draft>;
  children: (draft: Draft) => ReactNode;
}

/** Loads the record that the URL's id names. It is not cached, so a form never opens stale. */
export function DraftLoader<Draft>({
  kind,
  fetchDraft,
  children,
}: DraftLoaderProps<Draft>): ReactNode {
  const { id = '' } = useParams();
  const query = useQuery({
    queryKey: ['editorDraft', kind, id],
    queryFn: () => fetchDraft(id),
    gcTime: 0,
    staleTime: Infinity,
  });
  return (
    <QueryView query={query}>
      {(draft) => <Fragment key={id}>{children(draft)}</Fragment>}
    </QueryView>
  );
}

/** Returns a callback that replaces the creation page with the new record's page. */
export function useOpenCreatedRecord(): (draft: { id: string } | null) => void {
  const navigate = useNavigate();
  return (draft) =>
    navigate(`../${draft?.id}`, { relative: 'path', replace: true, state: SAVED_STATE });
}

import { useState } from 'react';
import { useForm, type DefaultValues, type Path, type UseFormReturn } from 'react-hook-form';
import { ApiError, hasErrorStatus } from '../../api/errors';
import { useEditorMutation } from '../queries';
import { applyChanges, listChanges, type FormValues, type ValueChange } from './changes';

export interface RecordFormOptions<Draft, Values> {
  /** The record when the form opens. Later values of this option are ignored. */
  initialDraft: Draft;
  toValues: (draft: Draft) => Values;
  /** `draft` is the version that `values` are based on. */
  save: (values: Values, draft: Draft) => Promise<Draft>;
  /** Fetches the current version after a conflict. A new record has none. */
  reload?: () => Promise<Draft>;
  onSaved?: (draft: Draft) => void;
}

export interface RecordFormState<Draft, Values extends FormValues> {
  form: UseFormReturn<Values>;
  draft: Draft;
  storedValues: Values;
  /** What another editor saved in the meantime, or null without a conflict. */
  conflict: ValueChange[] | null;
  submit: (values: Values) => void;
  isSaving: boolean;
  isSaved: boolean;
  /** A failed save that no field explains. */
  error: Error | null;
}

/** Saves a form under optimistic locking. No outcome of a save discards typed text. */
export function useRecordForm<Draft, Values extends FormValues>({
  initialDraft,
  toValues,
  save,
  reload,
  onSaved,
}: RecordFormOptions<Draft, Values>): RecordFormState<Draft, Values> {
  const [draft, setDraft] = useState(initialDraft);
  const [conflict, setConflict] = useState<ValueChange[] | null>(null);
  const storedValues = toValues(draft);
  const form = useForm<Values>({ defaultValues: storedValues as DefaultValues<Values> });

  /** Moves the form onto `newDraft` and keeps whatever was typed since `baseValues`. */
  function rebaseForm(baseValues: Values, newDraft: Draft): void {
    form.reset(applyChanges(toValues(newDraft), listChanges(baseValues, form.getValues())));
    setDraft(newDraft);
  }

  /** Returns whether every rejected value has a field in this form. */
  function showFieldErrors({ fields }: ApiError): boolean {
    const names = fields.map(({ field, message }) => {
      const name = field.split('.').find((segment) => segment in storedValues);
      const error = { message: message.replace('Value error, ', '') };
      if (name) form.setError(name as Path<Values>, error, { shouldFocus: true });
      return name;
    });
    return names.length > 0 && names.every(Boolean);
  }

  /** Resolves to undefined when the form shows why the values were not saved. */
  async function saveValues(values: Values): Promise<Draft | undefined> {
    try {
      const savedDraft = await save(values, draft);
      rebaseForm(values, savedDraft);
      setConflict(null);
      return savedDraft;
    } catch (error) {
      if (reload && hasErrorStatus(error, 409)) {
        const currentDraft = await reload();
        setConflict(listChanges(storedValues, toValues(currentDraft)));
        rebaseForm(storedValues, currentDraft);
      } else if (!(error instanceof ApiError && showFieldErrors(error))) {
        throw error;
      }
    }
  }

  const mutation = useEditorMutation(saveValues);
  return {
    form,
    draft,
    storedValues,
    conflict,
    submit(values) {
      if (mutation.isPending) return;
      mutation.mutate(structuredClone(values), {
        onSuccess: (savedDraft) => savedDraft && onSaved?.(savedDraft),
      });
    },
    isSaving: mutation.isPending,
    isSaved: Boolean(mutation.data),
    error: mutation.error,
  };
}

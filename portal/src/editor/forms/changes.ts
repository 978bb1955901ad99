/** Compares and merges two versions of a form's values. */
import { LANGUAGES, type Language } from '@vieiro/common/languages';
import isEqual from 'fast-deep-equal';
import { getFieldLabel, LANGUAGE_LABELS } from '../labels';
import { isTextByLanguage } from './formValues';

export type FormValues = Record<string, unknown>;

/** One changed field, or one changed language of a translated field. */
export interface ValueChange {
  name: string;
  language?: Language;
  before: unknown;
  after: unknown;
}

export function listChanges(oldValues: FormValues, newValues: FormValues): ValueChange[] {
  return Object.keys(newValues).flatMap((name) =>
    listFieldChanges(name, oldValues[name], newValues[name]),
  );
}

export function listFieldChanges(name: string, before: unknown, after: unknown): ValueChange[] {
  const changes: ValueChange[] =
    isTextByLanguage(before) || isTextByLanguage(after)
      ? LANGUAGES.map((language) => ({
          name,
          language,
          before: isTextByLanguage(before) ? before[language] : undefined,
          after: isTextByLanguage(after) ? after[language] : undefined,
        }))
      : [{ name, before, after }];
  return changes.filter((change) => !isEqual(change.before, change.after));
}

export function applyChanges<Values extends FormValues>(
  values: Values,
  changes: ValueChange[],
): Values {
  const result: FormValues = { ...values };
  for (const { name, language, after } of changes) {
    result[name] = language ? { ...(result[name] as object), [language]: after } : after;
  }
  return result as Values;
}

export function getChangePath({ name, language }: ValueChange): string {
  return language ? `${name}.${language}` : name;
}

export function getChangeLabel({ name, language }: ValueChange): string {
  return language ? `${getFieldLabel(name)}, ${LANGUAGE_LABELS[language]}` : getFieldLabel(name);
}

import type { ResourceCategory, Schemas } from '@vieiro/common/api/types';
import type { LocalizedText } from '@vieiro/common/languages';
import isEqual from 'fast-deep-equal';
import {
  fillLanguages,
  parseNumber,
  splitItems,
  toNumberText,
  toScheduleRules,
  toScheduleValue,
} from '../forms/formValues';

type ResourceChanges = Schemas['ResourceChanges'];
export type ResourceDraft = Schemas['ResourceDraft'];
export type ResourceValues = ReturnType<typeof toFieldValues> &
  Pick<ResourceDraft, 'photos' | 'isHidden'>;

export function toFieldValues(fields: Partial<Schemas['ResourceFields']>) {
  return {
    signpostedName: Object.values(fields.name ?? {})[0] ?? '',
    category: (fields.category ?? '') as ResourceCategory | '',
    aliases: (fields.aliases ?? []).join('\n'),
    description: fillLanguages(fields.description),
    phones: (fields.phones ?? []).join(', '),
    website: fields.website ?? '',
    address: fields.address ?? '',
    town: fields.town ?? '',
    lat: toNumberText(fields.lat),
    lng: toNumberText(fields.lng),
    approximatePosition: Boolean(fields.approximatePosition),
    schedule: toScheduleValue(fields.schedule),
    openingHours: fillLanguages(fields.openingHours),
    season: fields.season ?? null,
    facilities: (fields.facilities ?? []).toSorted(),
    rules: (fields.rules ?? []).toSorted(),
    bedCount: toNumberText(fields.bedCount),
    priceEur: toNumberText(fields.priceEur),
    priceDate: fields.priceDate ?? '',
    official: Boolean(fields.official),
    reportedClosed: Boolean(fields.reportedClosed),
    closedUntil: fields.closedUntil ?? '',
  };
}

export function toResourceValues(draft: ResourceDraft | null): ResourceValues {
  return {
    ...toFieldValues(draft?.fields ?? {}),
    photos: draft?.photos ?? [],
    isHidden: draft?.isHidden ?? false,
  };
}

function toApiFields(
  values: ReturnType<typeof toFieldValues>,
  storedName?: LocalizedText | null,
): ResourceChanges {
  const { signpostedName, ...sharedValues } = values;
  const [nameLanguage = 'gl'] = Object.keys(storedName ?? {});
  return {
    ...sharedValues,
    name: signpostedName.trim() ? { ...storedName, [nameLanguage]: signpostedName } : null,
    category: values.category || null,
    aliases: splitItems(values.aliases, '\n'),
    phones: splitItems(values.phones, ','),
    website: values.website.trim(),
    lat: parseNumber(values.lat),
    lng: parseNumber(values.lng),
    schedule: toScheduleRules(values.schedule),
    bedCount: parseNumber(values.bedCount),
    priceEur: parseNumber(values.priceEur),
    priceDate: values.priceDate || null,
    closedUntil: values.closedUntil || null,
  };
}

/** Returns only what the editor changed, so that untouched fields keep following the imports. */
export function buildResourceChanges(
  { photos, isHidden, ...values }: ResourceValues,
  draft: ResourceDraft | null,
): ResourceChanges {
  const storedName = draft?.fields.name;
  const oldFields = toApiFields(toFieldValues(draft?.fields ?? {}), storedName);
  const sourceFields = toApiFields(toFieldValues(draft?.sourceFields ?? {}), storedName);
  const newFields = toApiFields(values, storedName);
  const names = Object.keys(newFields) as (keyof ResourceChanges)[];
  const changedNames = names.filter((name) => !isEqual(oldFields[name], newFields[name]));
  // Without a schedule in the request, the server would derive one from the text.
  if (changedNames.includes('openingHours')) changedNames.push('schedule');
  return Object.fromEntries(
    changedNames.map((name) => {
      // The form sorts lists, so a restored value is sent as the source spells it.
      const isRestored = isEqual(newFields[name], sourceFields[name]);
      return [name, isRestored ? (draft?.sourceFields[name] ?? null) : newFields[name]];
    }),
  );
}

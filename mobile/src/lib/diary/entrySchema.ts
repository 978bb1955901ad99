import { countCodePoints } from '@vieiro/common/text/codePoints';
import type { TFunction } from 'i18next';
import Joi from 'joi';
import {
  isBlankContent,
  MAX_PHOTO_COUNT,
  MAX_TEXT_LENGTH,
  type EntryContent,
} from '../../utils/diary/entry';

export function createEntrySchema(t: TFunction<'diary'>): Joi.ObjectSchema<EntryContent> {
  const text = Joi.any()
    .custom((value: string, helpers) => {
      const [content] = helpers.state.ancestors as [EntryContent];
      const excessCount = countCodePoints(value) - MAX_TEXT_LENGTH;
      if (isBlankContent(content)) return helpers.message({ custom: t('editor.empty') });
      if (excessCount <= 0) return value;
      return helpers.message({ custom: t('editor.tooLong', { count: excessCount }) });
    })
    .required();
  return Joi.object<EntryContent>({ text, photoIds: Joi.array().max(MAX_PHOTO_COUNT) }).unknown();
}

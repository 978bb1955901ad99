import {
  FEEDBACK_TOPICS,
  MAX_MESSAGE_LENGTH,
  MIN_FEEDBACK_LENGTH,
  SURVEY_QUESTIONS,
  SURVEY_RATINGS,
  type FeedbackTopic,
  type SurveyQuestion,
} from '@vieiro/common/feedback';
import type { TFunction } from 'i18next';
import Joi from 'joi';
import { countCodePoints } from '@vieiro/common/text/codePoints';

export interface FeedbackValues {
  topic: FeedbackTopic;
  text: string;
  email: string;
}

export type SurveyValues = Record<SurveyQuestion, number> & { comment: string };

/** Joi's own min and max count UTF-16 code units, where the server counts code points. */
function createMessageSchema(minLength: number, t: TFunction<'feedback'>): Joi.StringSchema {
  const tooShortMessage = t('errors.tooShort', { min: minLength });
  return Joi.string()
    .trim()
    .custom((text: string, helpers) => {
      const length = countCodePoints(text);
      if (length < minLength) return helpers.error('string.min');
      return length > MAX_MESSAGE_LENGTH ? helpers.error('string.max') : text;
    })
    .messages({
      'string.empty': tooShortMessage,
      'string.min': tooShortMessage,
      'string.max': t('errors.tooLong', { max: MAX_MESSAGE_LENGTH }),
    });
}

export function createFeedbackSchema(t: TFunction<'feedback'>): Joi.ObjectSchema<FeedbackValues> {
  return Joi.object({
    topic: Joi.valid(...FEEDBACK_TOPICS).required(),
    text: createMessageSchema(MIN_FEEDBACK_LENGTH, t).required(),
    email: Joi.string()
      .trim()
      .email()
      .allow('')
      .messages({ 'string.email': t('errors.email') }),
  });
}

export function createSurveySchema(t: TFunction<'feedback'>): Joi.ObjectSchema<SurveyValues> {
  const rating = Joi.valid(...SURVEY_RATINGS)
    .required()
    .messages({ 'any.required': t('errors.rating') });
  return Joi.object({
    ...Object.fromEntries(SURVEY_QUESTIONS.map((question) => [question, rating])),
    comment: createMessageSchema(0, t).allow(''),
  });
}

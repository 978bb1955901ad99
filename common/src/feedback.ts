/** The rules of the survey and the feedback form. server/vieiro/feedback/schemas.py repeats them. */

/** In the order of a response's answers. */
export const SURVEY_QUESTIONS = [
  'finding',
  'accuracy',
  'offline',
  'map',
  'recommendation',
] as const;
export type SurveyQuestion = (typeof SURVEY_QUESTIONS)[number];

export const SURVEY_RATINGS = [1, 2, 3, 4, 5] as const;

export const FEEDBACK_TOPICS = ['bug', 'content', 'idea'] as const;
export type FeedbackTopic = (typeof FEEDBACK_TOPICS)[number];

/** Lengths are in code points, after trimming. */
export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 2000;

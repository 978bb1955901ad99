import type { Schemas } from '@vieiro/common/api/types';
import { SURVEY_QUESTIONS, SURVEY_RATINGS, type SurveyQuestion } from '@vieiro/common/feedback';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { formatCount } from '../labels';
import styles from './feedback.module.css';

type SurveyResult = Schemas['SurveyResult'];

const MAX_RATING = SURVEY_RATINGS.length;
const QUESTION_TEXTS: Record<SurveyQuestion, string> = {
  finding: 'How easy is it to find what you need?',
  accuracy: 'How accurate is the information?',
  offline: 'How well does it work without a signal?',
  map: 'How useful is the map?',
  recommendation: 'How likely are you to recommend Vieiro?',
};
const RATING_COLORS = [
  'var(--color-danger)',
  'color-mix(in srgb, var(--color-danger) 45%, var(--color-surface))',
  'var(--color-border)',
  'color-mix(in srgb, var(--color-accent) 45%, var(--color-surface))',
  'var(--color-accent)',
];

function sumNumbers(numbers: number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0);
}

export function QuestionChart({ result }: { result: SurveyResult }): ReactNode {
  const legend = (
    <ul className={clsx('row', styles.legend)} aria-hidden>
      {SURVEY_RATINGS.map((rating, index) => (
        <li key={rating}>
          <span style={{ background: RATING_COLORS[index] }} />
          {rating}
        </li>
      ))}
    </ul>
  );
  return (
    <Card title={`Ratings of version ${result.appVersion}`} actions={legend}>
      {SURVEY_QUESTIONS.map((question, index) => {
        const { ratingCounts = [], meanRating = 0 } = result.questions[index] ?? {};
        return (
          <div key={question} className={styles.question}>
            <span>{QUESTION_TEXTS[question]}</span>
            <MeanRating value={meanRating} />
            <DistributionBar ratingCounts={ratingCounts} />
          </div>
        );
      })}
    </Card>
  );
}

function MeanRating({ value }: { value: number }): ReactNode {
  return (
    <span>
      <strong>{value.toFixed(1)}</strong> <span className="muted small">of {MAX_RATING}</span>
    </span>
  );
}

function DistributionBar({ ratingCounts }: { ratingCounts: number[] }): ReactNode {
  const toPercentage = (count: number): string => `${(100 * count) / sumNumbers(ratingCounts)}%`;
  const labels = ratingCounts.map(
    (count, index) => `${formatCount(count, 'rating')} of ${index + 1}`,
  );
  return (
    <svg className={styles.bar} role="img" aria-label={labels.join(', ')}>
      {ratingCounts.map((count, index) => (
        <rect
          key={index}
          x={toPercentage(sumNumbers(ratingCounts.slice(0, index)))}
          width={toPercentage(count)}
          height="100%"
          fill={RATING_COLORS[index]}
        >
          <title>{labels[index]}</title>
        </rect>
      ))}
    </svg>
  );
}

export function VersionChart({ results }: { results: SurveyResult[] }): ReactNode {
  return (
    <Card title="Mean rating by version">
      {results.map(({ appVersion, responseCount, questions }) => {
        const meanRating = sumNumbers(questions.map((item) => item.meanRating)) / questions.length;
        return (
          <div key={appVersion} className={styles.question}>
            <span>
              {appVersion}{' '}
              <span className="muted small">· {formatCount(responseCount, 'response')}</span>
            </span>
            <MeanRating value={meanRating} />
            <svg className={styles.trend} aria-hidden>
              <rect
                width={`${(100 * meanRating) / MAX_RATING}%`}
                height="100%"
                rx={5}
                fill="var(--color-accent)"
              />
            </svg>
          </div>
        );
      })}
    </Card>
  );
}

import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '@vieiro/common/api/types';
import { ChartBar } from 'lucide-react';
import type { ReactNode } from 'react';
import { api, readData } from '../../api/client';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/Field';
import { Page } from '../../components/Page';
import { EmptyState, QueryView } from '../../components/States';
import { FilterBar, Pager } from '../components/ListControls';
import { Timestamp } from '../components/Timestamp';
import { formatCount } from '../labels';
import { PAGE_SIZE } from '../queries';
import { useFilters } from '../useFilters';
import { ExportButton } from './ExportButton';
import styles from './feedback.module.css';
import { QuestionChart, VersionChart } from './RatingCharts';

export function SurveyPage(): ReactNode {
  const query = useQuery({
    queryKey: ['editor', 'survey'],
    queryFn: () => readData(api.GET('/editor/survey')),
  });
  return (
    <Page
      title="Survey"
      subtitle="Five questions, answered once for each app version."
      actions={<ExportButton table="survey" />}
    >
      <QueryView query={query}>{(results) => <SurveyResults results={results} />}</QueryView>
    </Page>
  );
}

function SurveyResults({ results }: { results: Schemas['SurveyResult'][] }): ReactNode {
  const filters = useFilters();
  const result =
    results.find(({ appVersion }) => appVersion === filters.getValue('version')) ?? results[0];
  if (!result)
    return (
      <EmptyState
        icon={ChartBar}
        title="No answers yet"
        text="Pilgrims find the survey in the app, under More."
      />
    );
  return (
    <>
      <FilterBar>
        <SelectField
          label="App version"
          value={result.appVersion}
          onChange={(event) => filters.setValues({ version: event.target.value })}
        >
          {results.map(({ appVersion, responseCount }) => (
            <option key={appVersion} value={appVersion}>
              {appVersion} ({formatCount(responseCount, 'response')})
            </option>
          ))}
        </SelectField>
      </FilterBar>
      <QuestionChart result={result} />
      <div className="columns">
        <SurveyComments appVersion={result.appVersion} />
        <VersionChart results={results} />
      </div>
    </>
  );
}

function SurveyComments({ appVersion }: { appVersion: string }): ReactNode {
  const query = { appVersion, pageIndex: useFilters().pageIndex, pageSize: PAGE_SIZE };
  const comments = useQuery({
    queryKey: ['editor', 'surveyComments', query],
    queryFn: () => readData(api.GET('/editor/survey/comments', { params: { query } })),
  });
  return (
    <Card title="Comments">
      <QueryView query={comments}>
        {({ items, totalCount }) => (
          <>
            {totalCount === 0 && <p className="muted">Nobody commented on this version.</p>}
            <ul className={styles.comments}>
              {items.map(({ id, comment, lang, sentAt }) => (
                <li key={id}>
                  <p className={styles.text} lang={lang ?? undefined}>
                    {comment}
                  </p>
                  <p className="muted small">
                    <Timestamp value={sentAt} hasTime={false} />
                  </p>
                </li>
              ))}
            </ul>
            <Pager totalCount={totalCount} />
          </>
        )}
      </QueryView>
    </Card>
  );
}

/** What an editor should know about a resource besides its fields. */
import { useQuery } from '@tanstack/react-query';
import { Database } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { RecordTitle } from '../components/RecordLink';
import { UnpublishedNotice } from '../components/UnpublishedNotice';
import { formatCount } from '../labels';
import { buildFeedbackQuery } from '../queries';
import type { ResourceDraft } from './resourceValues';

export function ResourceNotices({ draft }: { draft: ResourceDraft }): ReactNode {
  const feedback = useQuery(
    buildFeedbackQuery({ resourceId: draft.id, status: 'open', pageSize: 1 }),
  ).data;
  const latestMessage = feedback?.items[0];
  return (
    <>
      {draft.status === 'hidden' && (
        <Notice tone="warning">This place is hidden: publishing leaves it out of the guide.</Notice>
      )}
      {draft.status === 'retired' && (
        <Notice tone="warning">No source lists this place any more, so it is not published.</Notice>
      )}
      {draft.status === 'visible' && (
        <UnpublishedNotice resourceId={draft.id}>
          A new place joins the next version; an imported one only if it is within 2 km of a stage.
        </UnpublishedNotice>
      )}
      {latestMessage && (
        <Notice>
          <p>
            A pilgrim reports: <q lang={latestMessage.lang ?? undefined}>{latestMessage.text}</q>
          </p>
          <Link to={`/editor/feedback?resource=${draft.id}`}>
            See {formatCount(feedback.totalCount, 'open message')} about this place
          </Link>
        </Notice>
      )}
    </>
  );
}

export function SourceList({ draft }: { draft: ResourceDraft }): ReactNode {
  const format = useFormat();
  return (
    <Card title="Sources">
      <ul className="columns">
        {draft.sources.map(({ id, name, licence, date }) => (
          <li key={id}>
            <RecordTitle
              icon={Database}
              title={name}
              detail={`${licence} · ${format.formatDateWithYear(date)}`}
            />
          </li>
        ))}
      </ul>
      <p className="muted small">
        Imports keep updating every field that has no correction. The id of this place is{' '}
        <code>{draft.id}</code>.
      </p>
    </Card>
  );
}

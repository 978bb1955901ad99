import { useQuery } from '@tanstack/react-query';
import { Inbox, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { EmptyState, QueryView } from '../../components/States';
import { ChoiceFilter, FilterBar, Pager } from '../components/ListControls';
import { TOPIC_LABELS } from '../labels';
import { buildFeedbackQuery, PAGE_SIZE } from '../queries';
import { useFilters } from '../useFilters';
import { ExportButton } from './ExportButton';
import { MessageCard } from './MessageCard';

const STATUS_LABELS = { resolved: 'Resolved' };

export function FeedbackPage(): ReactNode {
  const filters = useFilters();
  const status = filters.getChoice('status', STATUS_LABELS) ?? 'open';
  const resourceId = filters.getValue('resource') || undefined;
  const query = useQuery(
    buildFeedbackQuery({
      status,
      resourceId,
      topic: filters.getChoice('topic', TOPIC_LABELS),
      pageIndex: filters.pageIndex,
      pageSize: PAGE_SIZE,
    }),
  );
  return (
    <Page
      title="Feedback"
      subtitle="What pilgrims send from “Help us improve”."
      actions={<ExportButton table="feedback" />}
    >
      <FilterBar>
        <ChoiceFilter name="status" label="Show" defaultLabel="Open" choices={STATUS_LABELS} />
        <ChoiceFilter name="topic" label="Topic" defaultLabel="All topics" choices={TOPIC_LABELS} />
      </FilterBar>
      {resourceId && (
        <div className="row">
          <span className="muted">Only the messages about one place.</span>
          <Button variant="quiet" icon={X} onClick={() => filters.setValues({ resource: '' })}>
            Show all
          </Button>
        </div>
      )}
      <QueryView query={query}>
        {({ items, totalCount }) => (
          <div className="stack">
            {items.length === 0 && (
              <EmptyState
                icon={Inbox}
                title={`No ${status} messages`}
                text="New messages arrive under Open. Try another filter to see the others."
              />
            )}
            {items.map((message) => (
              <MessageCard key={message.id} message={message} />
            ))}
            <Pager totalCount={totalCount} />
          </div>
        )}
      </QueryView>
    </Page>
  );
}

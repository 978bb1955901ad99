import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '@vieiro/common/api/types';
import { TYPE_COLORS } from '@vieiro/common/tokens';
import {
  CalendarCheck,
  ChevronRight,
  Footprints,
  MapPin,
  MessageSquare,
  PartyPopper,
  Route,
  Send,
  Tag,
} from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/States';
import { Badge } from '../components/Badge';
import { RecordLink } from '../components/RecordLink';
import { formatCount, getResourceName, TOPIC_LABELS } from '../labels';
import { DraftSummary } from '../publishing/DraftSummary';
import { buildFeedbackQuery, overviewQuery, reviewQuery } from '../queries';
import styles from './OverviewPage.module.css';

const LISTED_MESSAGE_COUNT = 3;
const TRANSLATED_LISTS = [
  { name: 'routes', title: 'Routes', icon: Route },
  { name: 'stages', title: 'Stages', icon: Footprints },
  { name: 'resources', title: 'Places', icon: MapPin },
  { name: 'events', title: 'Events', icon: PartyPopper },
  { name: 'offers', title: 'Offers', icon: Tag },
] as const;

export function OverviewPage(): ReactNode {
  const review = useQuery(reviewQuery);
  const publishLink = (review.data?.hasChanges || review.isError) && (
    <LinkButton to="publish" variant="highlight" icon={Send}>
      Review and publish
    </LinkButton>
  );
  return (
    <Page title="Overview">
      <DraftSummary query={review} action={publishLink} />
      <QueryView query={useQuery(overviewQuery)}>
        {({ openFeedbackCount, unconfirmedEventCount, untranslatedCounts }) => (
          <div className={styles.cards}>
            <div className="stack">
              <FeedbackCard openCount={openFeedbackCount} />
              <Card title="Dates to confirm">
                <ul className={styles.rows}>
                  <LinkRow
                    to="events?subset=unconfirmed"
                    icon={CalendarCheck}
                    color={TYPE_COLORS.event}
                    title={formatCount(unconfirmedEventCount, 'unconfirmed event')}
                    detail="In the next 60 days"
                  />
                </ul>
              </Card>
            </div>
            <TranslationCard counts={untranslatedCounts} />
          </div>
        )}
      </QueryView>
    </Page>
  );
}

function FeedbackCard({ openCount }: { openCount: number }): ReactNode {
  const messages =
    useQuery(buildFeedbackQuery({ status: 'open', pageSize: LISTED_MESSAGE_COUNT })).data?.items ??
    [];
  return (
    <Card
      title="New feedback"
      actions={openCount > 0 && <Badge tone="warning">{openCount} open</Badge>}
    >
      {openCount === 0 ? (
        <p className="muted">Every message is resolved.</p>
      ) : (
        <ul className={styles.rows}>
          {messages.map(({ id, topic, text, resource }) => (
            <LinkRow
              key={id}
              to={resource ? `feedback?resource=${resource.id}` : `feedback?topic=${topic}`}
              icon={MessageSquare}
              title={resource ? getResourceName(resource) : TOPIC_LABELS[topic]}
              detail={text}
            />
          ))}
        </ul>
      )}
    </Card>
  );
}

function TranslationCard({ counts }: { counts: Schemas['UntranslatedCounts'] }): ReactNode {
  return (
    <Card title="Missing translations">
      <ul className={styles.rows}>
        {TRANSLATED_LISTS.map(({ name, title, icon }) => (
          <LinkRow
            key={name}
            to={counts[name] > 0 ? `${name}?subset=untranslated` : name}
            icon={icon}
            title={title}
          >
            {counts[name] > 0 ? (
              <Badge tone="warning">{counts[name].toLocaleString('en')} to translate</Badge>
            ) : (
              <span className="muted small">Complete</span>
            )}
          </LinkRow>
        ))}
      </ul>
    </Card>
  );
}

function LinkRow({
  children,
  ...linkProps
}: ComponentProps<typeof RecordLink> & { children?: ReactNode }): ReactNode {
  return (
    <li>
      <RecordLink {...linkProps} />
      {children}
      <ChevronRight size={18} className="muted" />
    </li>
  );
}

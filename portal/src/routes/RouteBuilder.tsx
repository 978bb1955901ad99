import { CalendarDays, FileUp, ListChecks } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Guide } from '../api/contentQueries';
import { Notice } from '../components/Notice';
import { GpxPicker } from './gpx/GpxPicker';
import { PlanPanel } from './PlanPanel';
import type { SavedRoute } from './queries';
import styles from './routes.module.css';
import { SaveRouteCard } from './SaveRouteCard';
import { StagePicker } from './StagePicker';
import { useRouteDraft } from './useRouteDraft';
import { WalkMap } from './WalkMap';
import { WalkSummary } from './WalkSummary';

const KINDS = [
  { kind: 'stages', Icon: ListChecks },
  { kind: 'plan', Icon: CalendarDays },
  { kind: 'line', Icon: FileUp },
] as const;

export function RouteBuilder({
  guide,
  savedRoute,
}: {
  guide: Guide;
  savedRoute: SavedRoute | null;
}): ReactNode {
  const { t } = useTranslation('routes');
  const { course, isChanged, ...draftProps } = useRouteDraft(guide, savedRoute);
  const { draft, walk, updateDraft } = draftProps;
  const [gpxName, setGpxName] = useState('');
  const [from, to] = [walk.days[0]?.fromName, walk.days.at(-1)?.toName];
  const townsName = from && to ? t('fromTo', { from, to }) : '';
  const hasLostParts = walk.lostStageCount > 0 || walk.lostStopNames.length > 0;

  return (
    <div className={styles.builder}>
      <fieldset className={styles.kinds}>
        <legend className="visually-hidden">{t('kinds.label')}</legend>
        {KINDS.map(({ kind, Icon }) => (
          <label key={kind}>
            <input
              type="radio"
              name="kind"
              checked={draft.kind === kind}
              onChange={() => updateDraft({ kind })}
            />
            <Icon size={18} />
            {t(`kinds.${kind}`)}
          </label>
        ))}
      </fieldset>
      <div className={`stack ${styles.controls}`}>
        {hasLostParts && <Notice tone="warning">{t('guideChanged')}</Notice>}
        {draft.kind === 'stages' && <StagePicker {...draftProps} />}
        {draft.kind === 'plan' && <PlanPanel {...draftProps} />}
        {draft.kind === 'line' && <GpxPicker {...draftProps} onReadName={setGpxName} />}
      </div>
      <div className={styles.preview}>
        <WalkMap {...draftProps} />
        {walk.days.length > 0 && <WalkSummary walk={walk} kind={draft.kind} />}
        <SaveRouteCard
          savedRoute={savedRoute}
          course={walk.days.length > 0 ? course : null}
          isCourseChanged={isChanged}
          suggestedName={draft.kind === 'line' ? gpxName : townsName}
        />
      </div>
    </div>
  );
}

import type { Stage } from '@vieiro/common/api/types';
import { shortenTownName } from '@vieiro/common/routes/routeStages';
import { ArrowDown, ArrowUp, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../components/Button';
import { Card } from '../components/Card';
import { Checkbox } from '../components/Field';
import { Notice } from '../components/Notice';
import { useFormat } from '../hooks/useFormat';
import { listChoiceStages, RouteChoiceFields } from './RouteChoiceFields';
import styles from './routes.module.css';
import { addStage, listGaps, moveStage, toggleStage } from './stageSelection';
import type { DraftProps } from './useRouteDraft';

export function useStageName(): (stage: Pick<Stage, 'fromName' | 'toName'>) => string {
  const { t } = useTranslation('routes');
  return ({ fromName, toName }) =>
    t('fromTo', { from: shortenTownName(fromName), to: shortenTownName(toName) });
}

function ChosenStages({ guide, draft, walk, updateDraft }: DraftProps): ReactNode {
  const { t } = useTranslation('routes');
  const formatName = useStageName();
  const stages = draft.stageIds.flatMap(
    (id) => guide.stages.find((stage) => stage.id === id) ?? [],
  );
  const stageIds = stages.map(({ id }) => id);
  return (
    <Card title={t('stages.chosen')}>
      <ol className={styles.list}>
        {stages.map((stage, index) => {
          const name = formatName(stage);
          return (
            <li key={stage.id} className={styles.chosenStage}>
              <span className={styles.number}>{index + 1}</span>
              <span className={styles.stageName}>{name}</span>
              <div className={styles.buttons}>
                <IconButton
                  icon={ArrowUp}
                  label={t('stages.moveUp', { name })}
                  disabled={index === 0}
                  onClick={() => updateDraft({ stageIds: moveStage(stageIds, index, -1) })}
                />
                <IconButton
                  icon={ArrowDown}
                  label={t('stages.moveDown', { name })}
                  disabled={index === stages.length - 1}
                  onClick={() => updateDraft({ stageIds: moveStage(stageIds, index, 1) })}
                />
                <IconButton
                  icon={X}
                  label={t('stages.remove', { name })}
                  onClick={() => updateDraft({ stageIds: stageIds.toSpliced(index, 1) })}
                />
              </div>
            </li>
          );
        })}
      </ol>
      {listGaps(walk.path, walk.days).map(([before, after]) => (
        <Notice key={after.startKm} tone="warning">
          {t('stages.gap', { from: before.toName, to: after.fromName })}
        </Notice>
      ))}
    </Card>
  );
}

export function StagePicker(props: DraftProps): ReactNode {
  const { guide, draft, walk, updateDraft } = props;
  const { t } = useTranslation('routes');
  const { formatDistance } = useFormat();
  const formatName = useStageName();
  const stages = listChoiceStages(guide, draft.choice);
  const isEveryChosen = stages.every(({ id }) => draft.stageIds.includes(id));

  function toggleAll(): void {
    const stageIds = isEveryChosen
      ? draft.stageIds.filter((id) => !stages.some((stage) => stage.id === id))
      : stages.reduce((ids, stage) => addStage(ids, stage, guide.stages), draft.stageIds);
    updateDraft({ stageIds });
  }

  return (
    <>
      <Card>
        <p className="muted small">{t('stages.hint')}</p>
        <RouteChoiceFields {...props} />
        <ul className={styles.list}>
          {stages.map((stage) => (
            <li key={stage.id}>
              <Checkbox
                checked={draft.stageIds.includes(stage.id)}
                onChange={() =>
                  updateDraft({ stageIds: toggleStage(draft.stageIds, stage, guide.stages) })
                }
                label={
                  <>
                    <span className={styles.stageName}>{formatName(stage)}</span>
                    <span className="muted small">{formatDistance(stage.km)}</span>
                  </>
                }
              />
            </li>
          ))}
        </ul>
        <Button variant="secondary" onClick={toggleAll}>
          {t(isEveryChosen ? 'stages.removeAll' : 'stages.addAll')}
        </Button>
      </Card>
      {walk.days.length > 0 && <ChosenStages {...props} />}
    </>
  );
}

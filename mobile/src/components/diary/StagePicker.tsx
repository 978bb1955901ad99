import type { Stage } from '@vieiro/common/api/types';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoutes, useRouteWithStages } from '../../hooks/content/useRoutes';
import { useFormat } from '../../hooks/format/useFormat';
import { useFormatFromTo } from '../../hooks/format/useFormatFromTo';
import { useLocalizeText } from '../../hooks/format/useLanguage';
import { useActiveWalk } from '../../hooks/walk/useActiveWalk';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { OptionList } from '../common/OptionList';
import { QueryFallback } from '../common/QueryFallback';
import { Sheet } from '../common/Sheet';

interface StagePickerProps {
  stageId: string | null;
  onSelect: (stage: Stage | null) => void;
  onClose: () => void;
}

function StageOptions({
  routeId,
  stageId,
  onSelect,
}: Omit<StagePickerProps, 'onClose'> & { routeId: string }): ReactNode {
  const { t } = useTranslation('diary');
  const formatFromTo = useFormatFromTo();
  const { formatDistance } = useFormat();
  const query = useRouteWithStages(routeId);
  if (!query.data) return <QueryFallback query={query} />;
  const { route, stages } = query.data;
  const orderedIds = new Set([route, ...route.variants].flatMap((walk) => walk.stageIds));
  const orderedStages = [...orderedIds].flatMap(
    (id) => stages.find((stage) => stage.id === id) ?? [],
  );
  return (
    <OptionList
      label={t('editor.stage')}
      value={stageId}
      options={orderedStages.map((stage) => ({
        value: stage.id,
        label: formatFromTo(stage),
        detail: [
          formatDistance(stage.km),
          route.stageIds.includes(stage.id) ? [] : t('editor.variant'),
        ]
          .flat()
          .join(' · '),
      }))}
      onChange={(id) => onSelect(stages.find((stage) => stage.id === id) ?? null)}
    />
  );
}

/** Opens at the route of the entry's stage or of the active walk; otherwise at the routes. */
export function StagePicker({ stageId, onSelect, onClose }: StagePickerProps): ReactNode {
  const { t } = useTranslation(['diary', 'common']);
  const localizeText = useLocalizeText();
  const routesQuery = useRoutes();
  const activeRouteId = useActiveWalk()?.routeId;
  /** Undefined until the user chooses; null lists the routes. */
  const [chosenRouteId, setChosenRouteId] = useState<string | null>();
  const routes = routesQuery.data;
  const entryRoute = routes?.find((route) =>
    [route, ...route.variants].some((walk) => stageId !== null && walk.stageIds.includes(stageId)),
  );
  const routeId = chosenRouteId === undefined ? (entryRoute?.id ?? activeRouteId) : chosenRouteId;
  const route = routes?.find(({ id }) => id === routeId);

  return (
    <Sheet
      isVisible
      title={route ? localizeText(route.name) : t('editor.chooseRoute')}
      onClose={onClose}
    >
      {!routes && <QueryFallback query={routesQuery} />}
      {routes && !route && (
        <ListGroup>
          {routes.map(({ id, name }) => (
            <ListRow key={id} title={localizeText(name)} onPress={() => setChosenRouteId(id)} />
          ))}
        </ListGroup>
      )}
      {route && (
        <>
          <StageOptions routeId={route.id} stageId={stageId} onSelect={onSelect} />
          <Button
            variant="secondary"
            label={t('editor.otherRoute')}
            onPress={() => setChosenRouteId(null)}
          />
        </>
      )}
      {stageId !== null && (
        <Button variant="link" label={t('editor.removeStage')} onPress={() => onSelect(null)} />
      )}
    </Sheet>
  );
}

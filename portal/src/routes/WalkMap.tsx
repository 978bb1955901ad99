import { decodeGeometry } from '@vieiro/common/geo/coordinates';
import { shortenTownName } from '@vieiro/common/routes/routeStages';
import { adaptColor } from '@vieiro/common/tokens';
import { getPathCoordinate } from '@vieiro/common/walk/path';
import { divIcon, type LeafletEvent, type Path } from 'leaflet';
import { Fragment, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Marker, Pane, Polyline, Tooltip } from 'react-leaflet';
import { BaseMap } from '../components/map/BaseMap';
import { useColorScheme } from '../hooks/useColorScheme';
import { useFormat } from '../hooks/useFormat';
import { listChoiceStages } from './RouteChoiceFields';
import styles from './routes.module.css';
import { useStageName } from './StagePicker';
import { toggleStage } from './stageSelection';
import type { DraftProps } from './useRouteDraft';
import { useWalkLines } from './useWalkLines';

const HIT_AREA_STYLE = { opacity: 0, weight: 20 };
/** Above Leaflet's overlay pane, whose z-index is 400. */
const WALK_PANE_STYLE = { zIndex: 450, pointerEvents: 'none' } as const;

/** A tooltip makes its line focusable. The keyboard picks stages in the list instead. */
function removeFromTabOrder({ target }: LeafletEvent): void {
  (target as Path).getElement()?.setAttribute('tabindex', '-1');
}

/** Every official stage as a thin line. While stages are being picked, a click toggles one. */
function OfficialStages({ guide, draft, updateDraft }: DraftProps): ReactNode {
  const scheme = useColorScheme();
  const formatName = useStageName();
  const { formatDistance } = useFormat();
  const { routeId } = draft.choice;
  // Routes share stretches, so the listed route is drawn last and receives the click.
  const lines = useMemo(
    () =>
      guide.stages
        .toSorted(
          (first, second) => Number(first.routeId === routeId) - Number(second.routeId === routeId),
        )
        .map((stage) => {
          const { color } = guide.routes.find(({ id }) => id === stage.routeId)!;
          const style = { color: adaptColor(color, scheme), weight: 2.5, opacity: 0.45 };
          return { stage, points: decodeGeometry(stage.geometry), style };
        }),
    [guide, routeId, scheme],
  );
  return lines.map(({ stage, points, style }) => (
    <Fragment key={`${routeId}/${stage.id}`}>
      <Polyline positions={points} pathOptions={style} interactive={false} />
      {draft.kind === 'stages' && (
        <Polyline
          positions={points}
          pathOptions={HIT_AREA_STYLE}
          eventHandlers={{
            add: removeFromTabOrder,
            click: () =>
              updateDraft({ stageIds: toggleStage(draft.stageIds, stage, guide.stages) }),
          }}
        >
          <Tooltip sticky>
            {formatName(stage)} · {formatDistance(stage.km)}
          </Tooltip>
        </Polyline>
      )}
    </Fragment>
  ));
}

export function WalkMap(props: DraftProps): ReactNode {
  const { guide, draft, walk } = props;
  const { t } = useTranslation('routes');
  const lines = useWalkLines(walk.days, guide.routes);
  const isLine = draft.kind === 'line';
  const listedVillages = isLine
    ? []
    : listChoiceStages(guide, draft.choice).flatMap(({ villages }) => villages);
  const walkPoints = lines.flatMap(({ points }) => points);
  const isFittedToWalk = draft.kind !== 'stages' && walkPoints.length > 0;
  const stops = walk.days.flatMap((day, index) => [
    ...(index === 0 ? [{ km: day.startKm, name: day.fromName, text: '' }] : []),
    { km: day.endKm, name: day.toName, text: isLine ? '' : String(index + 1) },
  ]);

  /** An end's label goes on the side that faces away from the line. */
  function isLabelAbove(index: number): boolean {
    const neighbour = stops[index === 0 ? 1 : index - 1]!;
    return (
      getPathCoordinate(walk.path, stops[index]!.km).lat >
      getPathCoordinate(walk.path, neighbour.km).lat
    );
  }

  return (
    <BaseMap
      label={t('mapLabel')}
      className={styles.map}
      fitPoints={isFittedToWalk ? walkPoints : [...listedVillages, ...walkPoints]}
    >
      <OfficialStages {...props} />
      <Pane name="walk" style={WALK_PANE_STYLE}>
        {lines.map(({ points, color, isDashed }, index) => (
          <Polyline
            key={index}
            positions={points}
            pathOptions={{ color, weight: 5, dashArray: isDashed ? '2 9' : undefined }}
            interactive={false}
          />
        ))}
      </Pane>
      {stops.map(({ km, name, text }, index) => (
        <Marker
          key={`${index}/${name}/${stops.length}`}
          position={getPathCoordinate(walk.path, km)}
          icon={divIcon({
            className: index === 0 ? styles.startMarker : styles.marker,
            html: text,
            iconSize: text ? [22, 22] : [16, 16],
          })}
          keyboard={false}
        >
          {name && (
            <Tooltip
              direction={isLabelAbove(index) ? 'top' : 'bottom'}
              offset={[0, isLabelAbove(index) ? -6 : 6]}
              permanent={index === 0 || index === stops.length - 1}
            >
              {shortenTownName(name)}
            </Tooltip>
          )}
        </Marker>
      ))}
    </BaseMap>
  );
}

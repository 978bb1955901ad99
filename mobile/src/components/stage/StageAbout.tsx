import { useNavigation } from '@react-navigation/native';
import type { Stage } from '@vieiro/common/api/types';
import type { WalkDay } from '@vieiro/common/walk/days';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import { useFormatFromTo } from '../../hooks/format/useFormatFromTo';
import { useLocalizeText } from '../../hooks/format/useLanguage';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { TextSection } from '../common/TextSection';
import { StagePhotos } from './StagePhotos';

/** Returns the other stages of the route that start or end where `stage` starts or ends. */
function listAlternatives(stage: Stage, { routeStages, path }: LoadedWalk): Stage[] {
  return routeStages.filter(
    (other) =>
      other.routeId === stage.routeId &&
      (other.fromName === stage.fromName || other.toName === stage.toName) &&
      !path.legs.some((leg) => leg.stage === other),
  );
}

function StageAlternatives({ walk, stage }: { walk: LoadedWalk; stage: Stage }): ReactNode {
  const { t } = useTranslation('guide');
  const navigation = useNavigation();
  const { formatDistance } = useFormat();
  const formatFromTo = useFormatFromTo();
  const localizeText = useLocalizeText();
  const alternatives = listAlternatives(stage, walk);
  if (alternatives.length === 0) return null;
  const variants = walk.routes.find(({ id }) => id === stage.routeId)?.variants;
  return (
    <ListGroup title={t('stage.alternatives')}>
      {alternatives.map((other) => {
        const { routeId, id: stageId, variantId = null } = other;
        const variant = variants?.find(({ id }) => id === variantId);
        return (
          <ListRow
            key={stageId}
            Icon={Split}
            title={variant ? localizeText(variant.name) : t('route.mainLine')}
            detail={`${formatFromTo(other)} · ${formatDistance(other.km)}`}
            onPress={() => navigation.navigate('Stage', { routeId, stageId, variantId })}
          />
        );
      })}
    </ListGroup>
  );
}

/** The photos and descriptions of the official stages that `day` crosses. */
export function StageAbout({ walk, day }: { walk: LoadedWalk; day: WalkDay }): ReactNode {
  const { t } = useTranslation('guide');
  const formatFromTo = useFormatFromTo();
  const legs = day.legs.filter((leg) => !leg.isReturn);
  const isReversed = legs.some((leg) => leg.fromKm > leg.toKm);
  return (
    <>
      <StagePhotos day={day} />
      {isReversed && <Notice text={t('stage.describedForwards')} />}
      {legs.map(({ stage }) => (
        <TextSection
          key={stage.id}
          title={day.isAsPublished ? t('stage.about') : formatFromTo(stage)}
          text={stage.description}
        />
      ))}
      {day.stage && <StageAlternatives walk={walk} stage={day.stage} />}
    </>
  );
}

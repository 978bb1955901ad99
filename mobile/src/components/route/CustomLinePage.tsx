import type { WalkDay } from '@vieiro/common/walk/days';
import { getPathCoordinate } from '@vieiro/common/walk/path';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWalkProgress } from '../../hooks/walk/useWalkProgress';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import { useTheme } from '../../styles/theme';
import { Notice } from '../common/Notice';
import { StageFigures } from '../stage/StageFigures';
import { StageProfileCard } from '../stage/StageProfileCard';
import { OffRouteNotice } from '../walk/OffRouteNotice';
import { WalkPage } from './WalkPage';

interface CustomLinePageProps {
  walk: LoadedWalk;
  /** The walk's only day. */
  day: WalkDay;
}

/** A line from a GPX file, with the pilgrim's position on it. */
export function CustomLinePage({
  walk,
  day,
  children,
}: PropsWithChildren<CustomLinePageProps>): ReactNode {
  const { t } = useTranslation('plan');
  const { colors } = useTheme();
  const { location } = useWalkProgress(walk);
  const [selectedKm, setSelectedKm] = useState<number | null>(null);
  return (
    <WalkPage
      walk={walk}
      marker={selectedKm === null ? null : getPathCoordinate(walk.path, selectedKm)}
    >
      <StageFigures path={walk.path} day={day} />
      <StageProfileCard
        day={day}
        color={colors.accent}
        positionKm={location?.km ?? null}
        selectedKm={selectedKm}
        onSelectKm={setSelectedKm}
      />
      <OffRouteNotice cue={location?.offRouteCue} />
      <Notice title={t('customLine')} text={t('customLineText')} />
      {children}
    </WalkPage>
  );
}

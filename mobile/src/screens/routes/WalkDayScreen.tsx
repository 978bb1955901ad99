import type { ReactNode } from 'react';
import { FallbackScreen } from '../../components/common/FallbackScreen';
import { DayPage } from '../../components/stage/DayPage';
import { useWalk } from '../../hooks/walk/useWalk';
import type { ScreenProps } from '../../navigation/screenParams';

export function WalkDayScreen({ route: { params } }: ScreenProps<'WalkDay'>): ReactNode {
  const walkQuery = useWalk(params.source);
  const walk = walkQuery.data;
  const day = walk?.days[params.dayIndex];
  if (!walk || !day) return <FallbackScreen query={walkQuery} />;
  return <DayPage key={params.dayIndex} walk={walk} day={day} />;
}

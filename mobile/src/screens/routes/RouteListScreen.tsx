import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeferredMount } from '../../components/common/DeferredMount';
import { Screen } from '../../components/common/Screen';
import { CardSkeleton } from '../../components/common/Skeleton';
import { OnlineOnlyNotice } from '../../components/content/OnlineOnlyNotice';
import { OfficialRouteList } from '../../components/route/OfficialRouteList';
import { PersonalRouteList } from '../../components/route/PersonalRouteList';
import { UpdateBanner } from '../../components/update/UpdateBanner';
import { TodaySection } from '../../components/walk/TodaySection';
import { useAppSelector } from '../../hooks/useAppStore';
import { useWalk } from '../../hooks/walk/useWalk';
import { selectActiveWalk } from '../../store/walkSlice';

export function RouteListScreen(): ReactNode {
  const { t } = useTranslation('guide');
  const activeWalk = useAppSelector(selectActiveWalk);
  const isWalkLoading = useWalk(activeWalk?.source ?? null).isLoading;
  const lists = (
    <>
      <OnlineOnlyNotice />
      <PersonalRouteList />
      <OfficialRouteList />
    </>
  );
  // A new key resets the scroll position, so that a walk that was just started is in view.
  const walkKey = JSON.stringify([activeWalk?.source, activeWalk?.start]);
  return (
    <Screen key={walkKey} kind="tab" title={t('greeting')}>
      <UpdateBanner />
      <TodaySection />
      {isWalkLoading && <CardSkeleton />}
      {/* The lists follow the Today card, which would otherwise wait for them and push them down. */}
      {!isWalkLoading && (activeWalk ? <DeferredMount>{lists}</DeferredMount> : lists)}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWalkName } from '../../hooks/walk/useWalkName';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import type { MapProps } from '../../native/mapProps';
import { AppText } from '../common/AppText';
import { HeroScreen } from '../common/HeroScreen';
import { RouteMap } from './RouteMap';

interface WalkPageProps extends Pick<MapProps, 'marker'> {
  walk: LoadedWalk;
}

/** The page of an official or a personal route: its map and name, then `children`. */
export function WalkPage({ walk, marker, children }: PropsWithChildren<WalkPageProps>): ReactNode {
  const navigation = useNavigation();
  const name = useWalkName()(walk);
  return (
    <HeroScreen
      title={name}
      heroHeightRatio={0.43}
      renderHero={(insets) => (
        <RouteMap
          walk={walk}
          name={name}
          insets={insets}
          marker={marker}
          onExpand={() => navigation.navigate('FullScreenMap', { source: walk.source })}
        />
      )}
    >
      <AppText role="heading" variant="title">
        {name}
      </AppText>
      {children}
    </HeroScreen>
  );
}

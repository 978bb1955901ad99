import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import { useTheme } from '../../styles/theme';
import { getDayColor } from '../../utils/routeMapLayers';
import { StageListItem } from './StageListItem';

interface StageListProps {
  walk: LoadedWalk;
  /** Adds lines to a day's row. */
  renderNotes?: (dayIndex: number) => ReactNode;
}

export function StageList({ walk, renderNotes }: StageListProps): ReactNode {
  const navigation = useNavigation();
  const { scheme } = useTheme();
  return (
    <View>
      {walk.days.map((day, dayIndex) => (
        <StageListItem
          key={dayIndex}
          path={walk.path}
          day={day}
          dayNumber={dayIndex + 1}
          color={getDayColor(walk.routes, day, scheme)}
          onPress={() => navigation.navigate('WalkDay', { source: walk.source, dayIndex })}
        >
          {renderNotes?.(dayIndex)}
        </StageListItem>
      ))}
    </View>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatFromTo } from '../../hooks/format/useFormatFromTo';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import type { StackParams } from '../../navigation/screenParams';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

const NEIGHBOURS = [
  { name: 'next', offset: 1, Icon: ArrowRight },
  { name: 'previous', offset: -1, Icon: ArrowLeft },
] as const;

/** Replaces the screen, so that Back returns to where the first day was opened. */
export const DayNeighbours = memo(function DayNeighbours({
  walk,
  dayIndex,
}: {
  walk: LoadedWalk;
  dayIndex: number;
}): ReactNode {
  const { t } = useTranslation('guide');
  const navigation = useNavigation();
  const formatFromTo = useFormatFromTo();
  if (walk.days.length < 2) return null;
  return (
    <ListGroup>
      {NEIGHBOURS.map(({ name, offset, Icon }) => {
        const params: StackParams['WalkDay'] = { source: walk.source, dayIndex: dayIndex + offset };
        const day = walk.days[params.dayIndex];
        return (
          day && (
            <ListRow
              key={name}
              Icon={Icon}
              title={t(`${day.date ? 'day' : 'stage'}.${name}`)}
              detail={formatFromTo(day)}
              onPress={() => navigation.dispatch(StackActions.replace('WalkDay', params))}
            />
          )
        );
      })}
    </ListGroup>
  );
});

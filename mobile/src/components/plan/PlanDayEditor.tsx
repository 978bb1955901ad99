import type { BedVillage } from '@vieiro/common/plan/bedVillages';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatFromTo } from '../../hooks/format/useFormatFromTo';
import type { PlanDraft } from '../../hooks/plan/usePlanDraft';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import { useTheme } from '../../styles/theme';
import { getDayColor } from '../../utils/routeMapLayers';
import { Sheet } from '../common/Sheet';
import { StageListItem } from '../stage/StageListItem';
import { PlanDayActions } from './PlanDayActions';
import { PlanDayNotes } from './PlanDayNotes';

interface PlanDayEditorProps {
  walk: LoadedWalk;
  bedVillages: BedVillage[];
  draft: PlanDraft;
}

/** The draft's days; pressing one opens the ways to change it. */
export function PlanDayEditor({ walk, bedVillages, draft }: PlanDayEditorProps): ReactNode {
  const { scheme, colors } = useTheme();
  const formatFromTo = useFormatFromTo();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const openDay = openIndex === null ? undefined : draft.days[openIndex];
  const closeSheet = () => setOpenIndex(null);
  return (
    <View>
      {draft.days.map((day, dayIndex) => (
        <StageListItem
          key={day.endKm}
          path={walk.path}
          day={day}
          dayNumber={dayIndex + 1}
          color={getDayColor(walk.routes, day, scheme)}
          trailing={<Pencil size={18} color={colors.accent} />}
          onPress={() => setOpenIndex(dayIndex)}
        >
          <PlanDayNotes {...draft} dayIndex={dayIndex} bedVillages={bedVillages} />
        </StageListItem>
      ))}
      {openIndex !== null && openDay && (
        <Sheet isVisible title={formatFromTo(openDay)} onClose={closeSheet}>
          <PlanDayActions
            path={walk.path}
            bedVillages={bedVillages}
            draft={draft}
            dayIndex={openIndex}
            onDone={closeSheet}
          />
        </Sheet>
      )}
    </View>
  );
}

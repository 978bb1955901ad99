import type { Stage } from '@vieiro/common/api/types';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import { useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEntryPosition } from '../../hooks/diary/useEntryPosition';
import { useFormatFromTo } from '../../hooks/format/useFormatFromTo';
import type { EntryContent } from '../../utils/diary/entry';
import { formatCoordinates } from '../../utils/formatCoordinates';
import { ChoiceMark } from '../common/ChoiceMark';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { LocationNotice } from '../common/LocationNotice';
import { StagePicker } from './StagePicker';

interface PlaceEditorProps {
  form: UseFormReturn<EntryContent>;
  /** False for an entry that was started earlier, perhaps elsewhere. */
  fillsStage: boolean;
}

export function PlaceEditor({ form, fillsStage }: PlaceEditorProps): ReactNode {
  const { t } = useTranslation('diary');
  const formatFromTo = useFormatFromTo();
  const { control, setValue, getValues } = form;
  const [lat, lng, stageId, stageName] = useWatch({
    control,
    name: ['lat', 'lng', 'stageId', 'stageName'],
  });
  const [isPicking, setIsPicking] = useState(false);
  const hasPosition = lat !== null && lng !== null;

  function setStage(stage: Stage | null): void {
    setValue('stageId', stage?.id ?? null);
    setValue('stageName', stage && formatFromTo(stage));
  }

  function setPosition(coordinate: { lat: number; lng: number } | null): void {
    setValue('lat', coordinate?.lat ?? null);
    setValue('lng', coordinate?.lng ?? null);
  }

  const position = useEntryPosition({
    needsStage: fillsStage,
    onPositionFound: setPosition,
    onStageFound(stage) {
      if (getValues('stageId') === null) setStage(stage);
    },
  });

  return (
    <>
      <ListGroup>
        <ListRow
          Icon={Signpost}
          title={t('editor.stage')}
          detail={stageName ?? t('editor.noStage')}
          onPress={() => setIsPicking(true)}
        />
        <ListRow
          role="checkbox"
          aria-checked={hasPosition}
          Icon={MapPin}
          title={t('editor.position')}
          detail={hasPosition ? formatCoordinates({ lat, lng }) : t('editor.noPosition')}
          trailing={<ChoiceMark isChecked={hasPosition} />}
          onPress={() =>
            hasPosition ? setPosition(null) : position.setRequested(!position.isRequested)
          }
        />
      </ListGroup>
      {position.isRequested && <LocationNotice position={position.state} />}
      {isPicking && (
        <StagePicker
          stageId={stageId}
          onClose={() => setIsPicking(false)}
          onSelect={(stage) => {
            setStage(stage);
            setIsPicking(false);
          }}
        />
      )}
    </>
  );
}

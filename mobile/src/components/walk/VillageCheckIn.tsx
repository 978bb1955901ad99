import { shortenTownName } from '@vieiro/common/routes/routeStages';
import { findNearestVillage, listVillagesInRange } from '@vieiro/common/walk/path';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppDispatch } from '../../hooks/useAppStore';
import { createWalkMark, type WalkLocation } from '../../hooks/walk/useWalkProgress';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import { setLastMark } from '../../store/walkSlice';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { VillageOptions } from './VillageOptions';

/** The villages up to this far ahead are offered without a search. */
const SUGGESTED_RANGE_KM = 30;

interface VillageCheckInProps {
  /** The active walk. */
  walk: LoadedWalk;
  location: WalkLocation;
}

/** Without a fix, says where the figures count from and lets the pilgrim pick their village. */
export function VillageCheckIn({ walk: { path }, location }: VillageCheckInProps): ReactNode {
  const { t } = useTranslation('walk');
  const dispatch = useAppDispatch();
  const [isPicking, setIsPicking] = useState(false);
  const village = findNearestVillage(path.villages, location.km);
  if (!village) return null;
  const suggestedRange = { startKm: village.km, endKm: village.km + SUGGESTED_RANGE_KM };
  return (
    <>
      <Button
        variant="link"
        Icon={MapPin}
        label={t('checkIn.button', { name: shortenTownName(village.name) })}
        onPress={() => setIsPicking(true)}
        style={styles.button}
      />
      <Sheet title={t('checkIn.title')} isVisible={isPicking} onClose={() => setIsPicking(false)}>
        <VillageOptions
          label={t('checkIn.title')}
          villages={path.villages}
          suggestions={listVillagesInRange(path, suggestedRange)}
          selectedKm={village.km}
          onSelect={({ km }) => {
            dispatch(setLastMark(createWalkMark(path, km)));
            setIsPicking(false);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });

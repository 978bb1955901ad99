import { StackActions, useNavigation } from '@react-navigation/native';
import { shortenTownName } from '@vieiro/common/routes/routeStages';
import type { PathVillage } from '@vieiro/common/walk/path';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/device/usePermission';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { createWalkMark } from '../../hooks/walk/useWalkProgress';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import { selectActiveWalk, startWalk } from '../../store/walkSlice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { PaceStepper } from './PaceStepper';
import { VillageOptions } from './VillageOptions';

function StartWalkForm({ walk, onStart }: { walk: LoadedWalk; onStart: () => void }): ReactNode {
  const { path, days, source } = walk;
  const { t } = useTranslation('walk');
  const dispatch = useAppDispatch();
  const permission = usePermission('location');
  const hasActiveWalk = useAppSelector(selectActiveWalk) !== null;
  const villages = [...new Set(days.flatMap((day) => day.villages.slice(0, -1)))];
  const [start, setStart] = useState<PathVillage | undefined>(villages[0]);
  const [isPicking, setIsPicking] = useState(false);

  function handleStart(): void {
    dispatch(startWalk({ source, start: createWalkMark(path, start?.km ?? 0) }));
    if (permission.status === 'requestable') void permission.request();
    onStart();
  }

  if (isPicking) {
    return (
      <VillageOptions
        label={t('start.from')}
        villages={villages}
        suggestions={days.flatMap((day) => day.villages[0] ?? [])}
        selectedKm={start?.km}
        onSelect={(village) => {
          setStart(village);
          setIsPicking(false);
        }}
      />
    );
  }
  return (
    <>
      <ListGroup>
        {start && (
          <ListRow
            Icon={MapPin}
            title={t('start.from')}
            detail={shortenTownName(start.name)}
            onPress={() => setIsPicking(true)}
          />
        )}
        <PaceStepper />
      </ListGroup>
      {hasActiveWalk && <Notice text={t('start.replaces')} />}
      <Button label={t('start.confirm')} onPress={handleStart} />
      <AppText variant="secondary" color="textMuted">
        {t('start.location')}
      </AppText>
    </>
  );
}

/** Makes `walk` the active one and returns to the Today card. */
export function StartWalkButton({ walk }: { walk: LoadedWalk }): ReactNode {
  const { t } = useTranslation('walk');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={t('start.button')} onPress={() => setIsOpen(true)} />
      <Sheet title={t('start.button')} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <StartWalkForm
          walk={walk}
          onStart={() => {
            setIsOpen(false);
            navigation.dispatch(StackActions.popTo('RouteList'));
          }}
        />
      </Sheet>
    </>
  );
}

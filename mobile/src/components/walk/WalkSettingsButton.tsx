import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useWalkName } from '../../hooks/walk/useWalkName';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import { endWalk } from '../../store/walkSlice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { PaceStepper } from './PaceStepper';

/** Sets the pace of the active walk, or changes or ends the walk. */
export function WalkSettingsButton({ walk }: { walk: LoadedWalk }): ReactNode {
  const { t } = useTranslation('walk');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const walkName = useWalkName()(walk);
  const [isOpen, setIsOpen] = useState(false);

  function openRoute(): void {
    setIsOpen(false);
    const { source } = walk;
    if ('routeId' in source) navigation.navigate('RouteOverview', source);
    else navigation.navigate('PersonalRoute', source);
  }

  return (
    <>
      <Button
        variant="link"
        Icon={SlidersHorizontal}
        label={t('settings.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('settings.title')} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <ListGroup>
          <ListRow
            Icon={Route}
            title={t('settings.change')}
            detail={walkName}
            onPress={openRoute}
          />
          <PaceStepper />
        </ListGroup>
        <AppText variant="secondary" color="textMuted">
          {t('settings.paceHint')}
        </AppText>
        <Button variant="danger" label={t('settings.end')} onPress={() => dispatch(endWalk())} />
      </Sheet>
    </>
  );
}

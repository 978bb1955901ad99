import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { PersonalRoute } from '@vieiro/common/plan/personalRoute';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatFromTo } from '../../hooks/format/useFormatFromTo';
import { useDeletePersonalRoute } from '../../hooks/plan/usePersonalRoutes';
import { useServices } from '../../hooks/useServices';
import { exportGpx } from '../../lib/walk/exportGpx';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';

interface PersonalRouteActionsProps {
  walk: LoadedWalk;
  personalRoute: PersonalRoute;
}

export function PersonalRouteActions({
  walk,
  personalRoute,
}: PersonalRouteActionsProps): ReactNode {
  const { id, name } = personalRoute;
  const { t } = useTranslation(['plan', 'common']);
  const navigation = useNavigation();
  const services = useServices();
  const formatFromTo = useFormatFromTo();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeletePersonalRoute();
  const gpxExport = useMutation({
    mutationFn: () =>
      exportGpx(services, walk, {
        name,
        formatDayName: (day, dayIndex) =>
          day.villages.length > 0 ? `${dayIndex + 1}. ${formatFromTo(day)}` : name,
      }),
  });
  return (
    <>
      {(gpxExport.isError || deletion.isError) && (
        <Notice tone="danger" text={t('common:failure.device')} />
      )}
      <ListGroup>
        {walk.days.length > 0 && (
          <ListRow
            Icon={Share2}
            title={t('export')}
            detail={t('exportDetail')}
            disabled={gpxExport.isPending}
            onPress={() => gpxExport.mutate()}
          />
        )}
        <ListRow isDanger Icon={Trash} title={t('delete')} onPress={() => setIsConfirming(true)} />
      </ListGroup>
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('delete')}
        text={t('deleteText', { name })}
        confirmLabel={t('common:actions.delete')}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => deletion.mutate(id, { onSuccess: () => navigation.goBack() })}
      />
    </>
  );
}

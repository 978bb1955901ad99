import { useNavigation } from '@react-navigation/native';
import type { Resource } from '@vieiro/common/api/types';
import { LODGING_TYPES } from '@vieiro/common/walk/services';
import BedDouble from 'lucide-react-native/icons/bed-double';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

/** Leads from a lodging beside a route to the other beds. Renders nothing for other resources. */
export function NextBedsRow({ resource }: { resource: Resource }): ReactNode {
  const { t } = useTranslation('walk');
  const navigation = useNavigation();
  const isLodging = LODGING_TYPES.includes(resource.type);
  if (!isLodging || resource.placements.length === 0) return null;
  return (
    <ListGroup>
      <ListRow
        Icon={BedDouble}
        title={t('beds.title')}
        detail={t('beds.rowDetail')}
        onPress={() => navigation.navigate('NextBeds', { resourceId: resource.id })}
      />
    </ListGroup>
  );
}

import type { Resource } from '@vieiro/common/api/types';
import { SPACING } from '@vieiro/common/tokens';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ResourceLinks } from '../../hooks/useResourceLinks';
import { Button } from '../common/Button';

interface ResourceActionsProps {
  resource: Resource;
  links: ResourceLinks;
}

export function ResourceActions({ resource, links }: ResourceActionsProps): ReactNode {
  const { t } = useTranslation('resource');
  const { phone } = resource;
  return (
    <View style={styles.row}>
      {phone ? (
        <Button
          Icon={Phone}
          label={t('call')}
          onPress={() => links.callPhone(phone)}
          style={styles.button}
        />
      ) : null}
      <Button
        variant={phone ? 'secondary' : 'primary'}
        Icon={Navigation}
        label={t('directions')}
        onPress={() => links.openDirections(resource)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '47%' },
});

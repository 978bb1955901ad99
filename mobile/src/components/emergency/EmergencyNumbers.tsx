import type { Schemas } from '@vieiro/common/api/types';
import { SPACING } from '@vieiro/common/tokens';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPhone } from '../../utils/resourceLinks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

type EmergencyNumber = Schemas['EmergencyNumber'];

const TILE_SERVICES: EmergencyNumber['service'][] = ['ambulance', 'guardia_civil', 'forest_fire'];

interface EmergencyNumbersProps {
  numbers: EmergencyNumber[];
  onCall: (phone: string) => void;
}

/** The three numbers that a walker needs most, and the rest on request. */
export function EmergencyNumbers({ numbers, onCall }: EmergencyNumbersProps): ReactNode {
  const { t } = useTranslation('emergency');
  const [isExpanded, setIsExpanded] = useState(false);
  const tileNumbers = numbers.filter(({ service }) => TILE_SERVICES.includes(service));
  const otherNumbers = numbers.filter(
    ({ service }) => service !== 'general' && !TILE_SERVICES.includes(service),
  );
  return (
    <View>
      <View style={styles.tiles}>
        {tileNumbers.map(({ service, phone }) => (
          <Card key={service} onPress={() => onCall(phone)} style={styles.tile}>
            <AppText variant="figure">{formatPhone(phone)}</AppText>
            <AppText variant="secondary" color="textMuted" isCentered>
              {t(`service.${service}`)}
            </AppText>
          </Card>
        ))}
      </View>
      {otherNumbers.length > 0 && (
        <Button
          variant="link"
          aria-expanded={isExpanded}
          label={t(isExpanded ? 'fewerNumbers' : 'moreNumbers')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded && (
        <ListGroup>
          {otherNumbers.map(({ service, phone }) => (
            <ListRow
              key={service}
              Icon={Phone}
              title={formatPhone(phone)}
              detail={t(`service.${service}`)}
              onPress={() => onCall(phone)}
            />
          ))}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, minWidth: '30%', alignItems: 'center', padding: 10 },
});

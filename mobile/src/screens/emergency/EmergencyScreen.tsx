import { FlashList } from '@shopify/flash-list';
import type { Resource } from '@vieiro/common/api/types';
import { shortenTownName } from '@vieiro/common/routes/routeStages';
import { SPACING } from '@vieiro/common/tokens';
import { Fragment, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { CareCentreItem } from '../../components/emergency/CareCentreItem';
import { CareCentreSheet } from '../../components/emergency/CareCentreSheet';
import { EmergencyCallButton } from '../../components/emergency/EmergencyCallButton';
import { EmergencyNumbers } from '../../components/emergency/EmergencyNumbers';
import { PositionCard } from '../../components/emergency/PositionCard';
import { LinkFailureSheet } from '../../components/resource/LinkFailureSheet';
import { usePosition } from '../../hooks/device/usePosition';
import { useStableOrigin } from '../../hooks/device/useStableOrigin';
import { useEmergencyContacts } from '../../hooks/explore/useEmergency';
import { useResourceLinks } from '../../hooks/explore/useResourceLinks';
import { useLastVillage } from '../../hooks/walk/useActiveWalk';
import {
  hasOutOfHoursCare,
  searchCareCentres,
  selectNearestCentres,
  sortCareCentres,
  type CareCentre,
} from '../../utils/emergency/careCentres';

/** The rows that fit the first screen. A farther out-of-hours centre is repeated above them. */
const VISIBLE_ROW_COUNT = 3;

export function EmergencyScreen(): ReactNode {
  const { t } = useTranslation('emergency');
  // The stored contacts replace the bundled ones in a background render, which never delays 112.
  const { emergencyNumbers, careCentres } = useDeferredValue(useEmergencyContacts());
  const position = usePosition();
  const origin = useStableOrigin(position.fix);
  const lastVillage = useLastVillage();
  const links = useResourceLinks();
  const [query, setQuery] = useState('');
  const [openResource, setOpenResource] = useState<Resource | null>(null);
  const sortedCentres = useMemo(() => sortCareCentres(careCentres, origin), [careCentres, origin]);
  const centres = useMemo(() => searchCareCentres(sortedCentres, query), [query, sortedCentres]);
  const nearestOutOfHours =
    origin && sortedCentres.find(({ resource }) => hasOutOfHoursCare(resource));

  function renderCentre(centre: CareCentre): ReactNode {
    return (
      <CareCentreItem
        centre={centre}
        isNearestOutOfHours={centre === nearestOutOfHours}
        onPress={setOpenResource}
        onCall={links.callPhone}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <EmergencyCallButton onCall={links.callPhone} />
      <PositionCard position={position} />
      <EmergencyNumbers numbers={emergencyNumbers} onCall={links.callPhone} />
      {nearestOutOfHours &&
        centres.indexOf(nearestOutOfHours) >= VISIBLE_ROW_COUNT &&
        renderCentre(nearestOutOfHours)}
      {!origin && lastVillage && (
        <View testID="centres-near-village">
          <AppText role="heading" variant="heading">
            {t('centres.nearVillage', { name: shortenTownName(lastVillage.name) })}
          </AppText>
          {selectNearestCentres(careCentres, lastVillage).map((centre) => (
            <Fragment key={centre.resource.id}>{renderCentre(centre)}</Fragment>
          ))}
        </View>
      )}
      <AppText role="heading" variant="heading" style={styles.listTitle}>
        {t(origin ? 'centres.byDistance' : 'centres.byName')}
      </AppText>
      {(!origin || query !== '') && (
        <SearchField
          label={t('centres.search')}
          placeholder={t('centres.search')}
          value={query}
          onChange={setQuery}
        />
      )}
    </View>
  );
  return (
    <Screen kind="modal" title={t('title')} isScrollable={false}>
      <FlashList
        testID="care-centres"
        data={centres}
        keyExtractor={({ resource }) => resource.id}
        renderItem={({ item }) => <>{renderCentre(item)}</>}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.noMatch}>
            <Notice text={t('centres.noMatch')} />
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {openResource && (
        <CareCentreSheet resource={openResource} onClose={() => setOpenResource(null)} />
      )}
      <LinkFailureSheet links={links} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md, paddingBottom: SPACING.xs },
  noMatch: { marginTop: SPACING.sm },
  listTitle: { marginTop: SPACING.xs },
});

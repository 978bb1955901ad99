import type { Route } from '@vieiro/common/api/types';
import { shortenTownName } from '@vieiro/common/routes/routeStages';
import { SPACING } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRoutes } from '../../hooks/content/useRoutes';
import { useLocalizeText } from '../../hooks/format/useLanguage';
import { useStageTowns } from '../../hooks/weather/useStageTowns';
import { Chip } from '../common/Chip';
import { QueryFallback } from '../common/QueryFallback';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';

interface TownChoice {
  selectedTown: string | null;
  onSelect: (town: string) => void;
}

function RouteTownList({
  routes,
  selectedTown,
  onSelect,
}: TownChoice & { routes: Route[] }): ReactNode {
  const localizeText = useLocalizeText();
  const townsQuery = useStageTowns(routes);
  if (!townsQuery.data) return <QueryFallback query={townsQuery} />;
  return townsQuery.data.map(({ route, towns }) => (
    <Section key={route.id} title={localizeText(route.name)}>
      <View style={styles.towns}>
        {towns.map((town) => (
          <Chip
            key={town}
            role="radio"
            label={shortenTownName(town)}
            isSelected={town === selectedTown}
            onPress={() => onSelect(town)}
          />
        ))}
      </View>
    </Section>
  ));
}

/** The stage towns of every route, in walking order. */
export function TownPicker({
  isVisible,
  onClose,
  ...choice
}: TownChoice & { isVisible: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation('weather');
  const routesQuery = useRoutes();
  return (
    <Sheet title={t('chooseTown')} isVisible={isVisible} onClose={onClose}>
      {routesQuery.data ? (
        <RouteTownList routes={routesQuery.data} {...choice} />
      ) : (
        <QueryFallback query={routesQuery} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  towns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.sm },
});

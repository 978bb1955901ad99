import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';

interface FallbackScreenProps extends Pick<ScreenHeaderProps, 'kind'> {
  query: UseQueryResult<unknown>;
}

/** Replaces a whole screen whose record is loading, failed to load or is gone. */
export function FallbackScreen({ query, kind }: FallbackScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removedAction = { label: t('actions.close'), onPress: () => navigation.goBack() };
  return (
    <Screen title="" kind={kind}>
      <QueryFallback query={query} removedAction={removedAction} />
    </Screen>
  );
}

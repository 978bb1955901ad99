import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '../useRuntime';

/** Opens an alert's offer in the Explore tab when it is pressed, also if that launched the app. */
export function useOfferAlertNavigation(): void {
  const { notifications } = useRuntime().services;
  const navigation = useNavigation();
  useEffect(
    () =>
      notifications.subscribeToPress((offerId) => {
        const params = { screen: 'Offer', params: { offerId }, initial: false };
        navigation.dispatch(
          CommonActions.navigate('Tabs', { screen: 'ExploreTab', params }, { pop: true }),
        );
      }),
    [navigation, notifications],
  );
}

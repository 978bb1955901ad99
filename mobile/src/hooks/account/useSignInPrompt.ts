import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useNetworkState } from '../device/useNetworkState';
import { useAppSelector } from '../useAppStore';

/** Opens sign-in once per expired session, when the screen is visible and signing in can work. */
export function useSignInPrompt(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isConnected } = useNetworkState();
  const needsSignIn = useAppSelector(
    ({ account }) => account.isSessionExpired && !account.isAccountDeleted,
  );
  const hasPrompted = useRef(false);
  useEffect(() => {
    if (!needsSignIn) hasPrompted.current = false;
    if (!needsSignIn || !isFocused || !isConnected || hasPrompted.current) return;
    hasPrompted.current = true;
    navigation.navigate('SignIn');
  }, [isConnected, isFocused, navigation, needsSignIn]);
}

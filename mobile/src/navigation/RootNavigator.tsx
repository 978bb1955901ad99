import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { Theme as NavigationTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useAppSelector } from '../hooks/useAppStore';
import { PasswordChangeScreen } from '../screens/account/PasswordChangeScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { DiaryEditorScreen } from '../screens/diary/DiaryEditorScreen';
import { EmergencyScreen } from '../screens/emergency/EmergencyScreen';
import { FeedbackScreen } from '../screens/more/FeedbackScreen';
import { SurveyScreen } from '../screens/more/SurveyScreen';
import { ContentDownloadScreen } from '../screens/onboarding/ContentDownloadScreen';
import { LanguagePickerScreen } from '../screens/onboarding/LanguagePickerScreen';
import { PlanEditorScreen } from '../screens/routes/PlanEditorScreen';
import { useTheme, type Theme } from '../styles/theme';
import type { RootParams } from './screenParams';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<RootParams>();

function buildNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const hasLanguage = useAppSelector((state) => state.settings.lang !== null);
  const isOnboarded = useAppSelector((state) => state.settings.isOnboarded);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={useStackOptions()}>
        {!hasLanguage && <Stack.Screen name="LanguagePicker" component={LanguagePickerScreen} />}
        {hasLanguage && !isOnboarded && (
          <Stack.Screen name="ContentDownload" component={ContentDownloadScreen} />
        )}
        {hasLanguage && isOnboarded && <Stack.Screen name="Tabs" component={TabNavigator} />}
        <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
          <Stack.Screen name="Emergency" component={EmergencyScreen} />
          <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
          <Stack.Screen name="Feedback" component={FeedbackScreen} />
          <Stack.Screen name="Survey" component={SurveyScreen} />
          <Stack.Screen name="DiaryEditor" component={DiaryEditorScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="PasswordChange" component={PasswordChangeScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

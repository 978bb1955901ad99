import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AccountDetailsScreen } from '../screens/account/AccountDetailsScreen';
import { DataDeletionScreen } from '../screens/account/DataDeletionScreen';
import { DiaryEntryScreen } from '../screens/diary/DiaryEntryScreen';
import { DiaryListScreen } from '../screens/diary/DiaryListScreen';
import { EventListScreen } from '../screens/explore/EventListScreen';
import { EventScreen } from '../screens/explore/EventScreen';
import { ExploreScreen } from '../screens/explore/ExploreScreen';
import { OfferListScreen } from '../screens/explore/OfferListScreen';
import { OfferScreen } from '../screens/explore/OfferScreen';
import { ResourceScreen } from '../screens/explore/ResourceScreen';
import { ContentUpdateScreen } from '../screens/more/ContentUpdateScreen';
import { CreditsScreen } from '../screens/more/CreditsScreen';
import { LanguageSettingsScreen } from '../screens/more/LanguageSettingsScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { NotificationSettingsScreen } from '../screens/more/NotificationSettingsScreen';
import { PrivacyScreen } from '../screens/more/PrivacyScreen';
import { ThemeSettingsScreen } from '../screens/more/ThemeSettingsScreen';
import { UnitSettingsScreen } from '../screens/more/UnitSettingsScreen';
import { FullScreenMapScreen } from '../screens/routes/FullScreenMapScreen';
import { NextBedsScreen } from '../screens/routes/NextBedsScreen';
import { PersonalRouteScreen } from '../screens/routes/PersonalRouteScreen';
import { RouteListScreen } from '../screens/routes/RouteListScreen';
import { RouteOverviewScreen } from '../screens/routes/RouteOverviewScreen';
import { StageScreen } from '../screens/routes/StageScreen';
import { WalkDayScreen } from '../screens/routes/WalkDayScreen';
import { WeatherScreen } from '../screens/weather/WeatherScreen';
import type { StackParams } from './screenParams';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<StackParams>();

export function TabStack({ initialScreen }: { initialScreen: keyof StackParams }): ReactNode {
  return (
    <Stack.Navigator initialRouteName={initialScreen} screenOptions={useStackOptions()}>
      <Stack.Screen name="RouteList" component={RouteListScreen} />
      <Stack.Screen name="RouteOverview" component={RouteOverviewScreen} />
      <Stack.Screen name="PersonalRoute" component={PersonalRouteScreen} />
      <Stack.Screen name="Stage" component={StageScreen} />
      <Stack.Screen name="WalkDay" component={WalkDayScreen} />
      <Stack.Screen name="FullScreenMap" component={FullScreenMapScreen} />
      <Stack.Screen name="NextBeds" component={NextBedsScreen} />

      <Stack.Screen name="Explore" component={ExploreScreen} />
      <Stack.Screen name="Resource" component={ResourceScreen} />
      <Stack.Screen name="Events" component={EventListScreen} />
      <Stack.Screen name="Event" component={EventScreen} />
      <Stack.Screen name="Offers" component={OfferListScreen} />
      <Stack.Screen name="Offer" component={OfferScreen} />

      <Stack.Screen name="DiaryList" component={DiaryListScreen} />
      <Stack.Screen name="DiaryEntry" component={DiaryEntryScreen} />

      <Stack.Screen name="Weather" component={WeatherScreen} />

      <Stack.Screen name="More" component={MoreScreen} />
      <Stack.Screen name="AccountDetails" component={AccountDetailsScreen} />
      <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
      <Stack.Screen name="LanguageSettings" component={LanguageSettingsScreen} />
      <Stack.Screen name="ThemeSettings" component={ThemeSettingsScreen} />
      <Stack.Screen name="UnitSettings" component={UnitSettingsScreen} />
      <Stack.Screen name="ContentUpdate" component={ContentUpdateScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
    </Stack.Navigator>
  );
}

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { WalkSource } from '../store/walkSlice';

/** Screens inside the tabs. Every tab's stack can push any of them, so Back stays in that tab. */
export type StackParams = {
  RouteList: undefined;
  RouteOverview: { routeId: string; variantId?: string | null; isReversed?: boolean };
  PersonalRoute: { personalRouteId: string };
  /** `variantId` selects the walk that gives the stage its number and neighbours. */
  Stage: { routeId: string; stageId: string; variantId?: string | null };
  WalkDay: { source: WalkSource; dayIndex: number };
  /** With `dayIndex`, the map frames that day and shows its resources. */
  FullScreenMap: { source: WalkSource; dayIndex?: number };
  NextBeds: { resourceId: string };

  Explore: undefined;
  Resource: { resourceId: string };
  Events: undefined;
  Event: { eventId: string };
  Offers: undefined;
  Offer: { offerId: string };

  DiaryList: undefined;
  DiaryEntry: { entryId: string };

  Weather: undefined;

  More: undefined;
  AccountDetails: undefined;
  DataDeletion: undefined;
  LanguageSettings: undefined;
  ThemeSettings: undefined;
  UnitSettings: undefined;
  ContentUpdate: undefined;
  NotificationSettings: undefined;
  Privacy: undefined;
  Credits: undefined;
};

/** Screens that cover the tabs. */
export type ModalParams = {
  Emergency: undefined;
  Feedback: { resourceId?: string; resourceName?: string } | undefined;
  Survey: undefined;
  /** Without `entryId`, writes a new entry. */
  DiaryEditor: { entryId?: string } | undefined;
  SignIn: undefined;
  PasswordChange: undefined;
  PlanEditor: { source: WalkSource };
};

export type TabParams = {
  RoutesTab: NavigatorScreenParams<StackParams> | undefined;
  ExploreTab: undefined;
  DiaryTab: undefined;
  WeatherTab: undefined;
  MoreTab: undefined;
};

export type RootParams = ModalParams & {
  LanguagePicker: undefined;
  ContentDownload: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

type ScreenParams = StackParams & TabParams & RootParams;

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<
  ScreenParams,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends ScreenParams {}
  }
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { RADIUS } from '@vieiro/common/tokens';
import Compass from 'lucide-react-native/icons/compass';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Menu from 'lucide-react-native/icons/menu';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { useOfferAlertNavigation } from '../hooks/live/useOfferAlertNavigation';
import { defineStyles, useTheme } from '../styles/theme';
import type { TabParams } from './screenParams';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { name: 'RoutesTab', labelKey: 'tabs.routes', Icon: RouteIcon, initialScreen: 'RouteList' },
  { name: 'ExploreTab', labelKey: 'tabs.explore', Icon: Compass, initialScreen: 'Explore' },
  { name: 'DiaryTab', labelKey: 'tabs.diary', Icon: NotebookPen, initialScreen: 'DiaryList' },
  { name: 'WeatherTab', labelKey: 'tabs.weather', Icon: CloudSun, initialScreen: 'Weather' },
  { name: 'MoreTab', labelKey: 'tabs.more', Icon: Menu, initialScreen: 'More' },
] as const;

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useOfferAlertNavigation();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, labelKey, Icon, initialScreen }) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{
            title: t(labelKey),
            tabBarIcon: ({ focused, color }) => (
              <View style={[styles.iconPill, focused && styles.focusedIconPill]}>
                <Icon size={22} color={color} />
              </View>
            ),
            tabBarLabel: ({ focused }) => (
              <AppText
                variant="caption"
                color={focused ? 'accent' : 'textMuted'}
                maxFontSizeMultiplier={1}
                style={[styles.label, focused && styles.focusedLabel]}
              >
                {t(labelKey)}
              </AppText>
            ),
          }}
        >
          {() => <TabStack initialScreen={initialScreen} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

const useStyles = defineStyles((colors) => ({
  iconPill: {
    width: 52,
    height: 28,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  focusedIconPill: { backgroundColor: colors.accentSoft },
  label: { marginTop: 3, marginHorizontal: -5 },
  focusedLabel: { fontWeight: '700' },
}));

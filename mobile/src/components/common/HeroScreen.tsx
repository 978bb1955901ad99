import { useNavigation } from '@react-navigation/native';
import { RADIUS, SPACING } from '@vieiro/common/tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapInsets } from '../../native/mapProps';
import { defineStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SosButton } from './SosButton';

export const HERO_BAR_HEIGHT = 60;
const MAX_HERO_HEIGHT = 420;

interface HeroScreenProps {
  /** Shown in the bar once the hero has scrolled away. */
  title: string;
  /** The hero's share of the window height. */
  heroHeightRatio: number;
  /** Renders a map or picture that fills its parent; `insets` are the parts that are covered. */
  renderHero: (insets: MapInsets) => ReactNode;
  /** Floating controls at the end of the bar. */
  actions?: ReactNode;
}

/** A page that starts with a full-width map or picture, with its content on a rounded sheet. */
export function HeroScreen({
  title,
  heroHeightRatio,
  renderHero,
  actions,
  children,
}: PropsWithChildren<HeroScreenProps>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const safeTop = useSafeAreaInsets().top;
  const preferredHeight = Math.round(useWindowDimensions().height * heroHeightRatio);
  const heroHeight = Math.min(preferredHeight, MAX_HERO_HEIGHT) + RADIUS.hero;
  const barBottom = safeTop + HERO_BAR_HEIGHT;
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  return (
    <View style={styles.screen}>
      <View
        style={[
          styles.bar,
          { paddingTop: safeTop, height: barBottom },
          isHeroHidden && styles.solidBar,
        ]}
      >
        <IconButton
          variant={isHeroHidden ? 'plain' : 'floating'}
          Icon={ChevronLeft}
          label={t('actions.back')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.barTitle}>
          {isHeroHidden && (
            <AppText variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.2}>
              {title}
            </AppText>
          )}
        </View>
        {actions}
        <SosButton />
      </View>
      <ScrollView
        // It also governs the sheets among the children, whose first tap would only hide the keyboard.
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeroHidden(nativeEvent.contentOffset.y > heroHeight - RADIUS.hero - barBottom)
        }
      >
        <View style={[styles.hero, { height: heroHeight }]}>
          {renderHero({ top: barBottom, bottom: RADIUS.hero })}
        </View>
        <View style={styles.sheet}>{children}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  solidBar: {
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    pointerEvents: 'auto',
  },
  barTitle: { flex: 1, pointerEvents: 'none' },
  hero: { overflow: 'hidden' },
  sheet: {
    marginTop: -RADIUS.hero,
    padding: SPACING.lg,
    paddingBottom: SPACING.xl,
    gap: SPACING.lg,
    backgroundColor: colors.background,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    boxShadow: '0 -4px 10px -4px rgba(0, 0, 0, 0.14)',
  },
}));

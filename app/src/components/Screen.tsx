import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { createContext, use, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Row, useIsCompact, useIsNarrow, useIsWide } from '@/components/layout';
import { Text } from '@/components/Text';
import { colors, sizes, space } from '@/constants/theme';
import { SCROLL_VIEW_TAB_INDEX } from '@/platform/keyboard';

/** What every screen shows under its title, such as the offline bar. */
export const ScreenBannersContext = createContext<ReactNode>(null);

interface ScreenBodyProps {
  /** Turn it off for a child that scrolls by itself, such as a long list. */
  scroll?: boolean;
  /** Leaves the side gutters to the children. */
  flush?: boolean;
  /** Uses a wide window whole, in place of a readable width. */
  fullWidth?: boolean;
  onRefresh?: () => unknown;
  refreshing?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** A screen's content without its title: also what a tab inside a screen is made of. */
export function ScreenBody({
  scroll = true,
  flush,
  fullWidth,
  onRefresh,
  refreshing = false,
  scrollRef,
  children,
}: ScreenBodyProps) {
  const content = [styles.band, !fullWidth && styles.readable, flush && styles.flush];
  if (!scroll) return <View style={[content, styles.page]}>{children}</View>;
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={SCROLL_VIEW_TAB_INDEX}
      style={styles.page}
      contentContainerStyle={[content, styles.scrolled]}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && <RefreshControl refreshing={refreshing} onRefresh={() => void onRefresh()} />
      }
    >
      {children}
    </ScrollView>
  );
}

const TITLES = { top: 'title', inner: 'heading' } as const;
const NARROW_TITLES = { top: 'heading', inner: 'section' } as const;

export interface ScreenProps extends ScreenBodyProps {
  title: string;
  /** The grey line under the title. */
  subtitle?: string;
  /** Shows the back button; a function replaces going back. */
  back?: boolean | (() => void);
  actions?: ReactNode;
  /** A select beside the title. It moves below the title when a back button leaves no room. */
  filter?: ReactNode;
  /** Stays in view, above the keyboard: the place of the main button. */
  footer?: ReactNode;
}

export function Screen({ title, subtitle, back, actions, filter, footer, ...body }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const titles = useIsNarrow() ? NARROW_TITLES : TITLES;
  const isFilterBelow = useIsCompact() && Boolean(back);
  const banners = use(ScreenBannersContext);
  const standsOnTabBar = use(BottomTabBarHeightContext) !== undefined && !isWide;
  const band = [styles.band, !body.fullWidth && styles.readable];
  const safeArea = {
    paddingTop: insets.top + (isWide ? space.section : space.card),
    paddingBottom: standsOnTabBar ? 0 : insets.bottom,
    paddingLeft: isWide ? 0 : insets.left,
    paddingRight: insets.right,
  };

  return (
    // Edge-to-edge Android no longer resizes the window for the keyboard, so it is padded like iOS.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safeArea.paddingBottom}
      style={styles.page}
    >
      <View style={[styles.page, safeArea]}>
        <View style={[band, styles.header]}>
          <Row gap={10}>
            {back && <BackButton onPress={back === true ? undefined : back} />}
            <View style={styles.titles}>
              <Text role="heading" variant={back ? titles.inner : titles.top} numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" tone="secondary" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {actions ? <Row gap={space.small}>{actions}</Row> : null}
            {!isFilterBelow && filter}
          </Row>
          {isFilterBelow && filter ? <Row style={styles.filterRow}>{filter}</Row> : null}
          {banners}
        </View>
        <ScreenBody {...body} />
        {footer ? (
          <View style={styles.footer}>
            <View style={[band, styles.footerContent]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

function BackButton({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label={t('kit.back')}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  band: { width: '100%', alignSelf: 'center', paddingHorizontal: space.gutter, gap: space.gap },
  readable: { maxWidth: sizes.readable },
  flush: { paddingHorizontal: 0 },
  header: { paddingBottom: 10 },
  filterRow: { marginTop: -space.small, marginBottom: -space.tight },
  titles: { flex: 1, minHeight: sizes.target, justifyContent: 'center' },
  scrolled: { flexGrow: 1, paddingTop: space.hair, paddingBottom: space.section },
  footer: { borderTopWidth: 1, borderTopColor: colors.rule, paddingVertical: space.gap },
  footerContent: { gap: 10 },
});

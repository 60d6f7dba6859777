import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NowPlayingBar } from '@/components/player/bar/NowPlayingBar';
import { Icon, Text, Touchable, type IconName } from '@/design-system';

import {
  CREATE_BUTTON_RISE,
  TAB_ROW_HEIGHT,
  useHasNowPlayingBar,
  useTabBarBottomInset,
} from './useTabBarClearance';

type Tab = {
  routeName: string;
  labelKey: 'explore' | 'map' | 'library' | 'account';
  icon: IconName;
};

const LEFT_TABS: Tab[] = [
  { routeName: 'index', labelKey: 'explore', icon: 'compass' },
  { routeName: 'map', labelKey: 'map', icon: 'map' },
];
const RIGHT_TABS: Tab[] = [
  { routeName: 'library', labelKey: 'library', icon: 'bookmark' },
  { routeName: 'account', labelKey: 'account', icon: 'user' },
];

const LABEL_MAX_FONT_SCALE = 1.15;

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  bar: { paddingTop: CREATE_BUTTON_RISE, pointerEvents: 'box-none' },
});

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useTabBarBottomInset();
  const hasNowPlayingBar = useHasNowPlayingBar();

  function renderTab({ routeName, labelKey, icon }: Tab): ReactElement {
    const route = state.routes.find(({ name }) => name === routeName);
    const isSelected = route === state.routes[state.index];
    const tone = isSelected ? 'accent' : 'muted';
    return (
      <Touchable
        key={routeName}
        role="tab"
        aria-selected={isSelected}
        aria-label={t(`tabs.${labelKey}`)}
        className="flex-1 items-center justify-end gap-1 pb-1"
        onPress={() => navigation.navigate(routeName, route?.params)}
      >
        <Icon name={icon} size={22} tone={tone} />
        <Text
          variant="caption"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
        >
          {t(`tabs.${labelKey}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.overlay}>
      {/* Hides the list in the gap between the two bars. */}
      {hasNowPlayingBar && <View className="absolute inset-x-0 bottom-0 top-8 bg-ground" />}
      <View className="mx-3">
        <NowPlayingBar />
      </View>
      <View style={styles.bar}>
        <View
          role="tablist"
          className="flex-row rounded-t-card border border-b-0 border-line bg-raised"
          style={{ height: TAB_ROW_HEIGHT + bottomInset, paddingBottom: bottomInset }}
        >
          {LEFT_TABS.map(renderTab)}
          <View className="flex-1" />
          {RIGHT_TABS.map(renderTab)}
        </View>
        <Touchable
          aria-label={t('tabs.create')}
          className="absolute items-center gap-0.5 self-center pb-1"
          style={{ bottom: bottomInset }}
          onPress={() => router.push('/create')}
        >
          <View className="h-16 w-16 items-center justify-center rounded-full border border-line bg-ground">
            <View className="h-[54px] w-[54px] items-center justify-center rounded-full bg-accent">
              <Icon name="mic" size={24} tone="accent-ink" />
            </View>
          </View>
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>
            {t('tabs.create')}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

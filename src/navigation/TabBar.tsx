import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {Pressable, useWindowDimensions, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {AppText} from '../components/AppText';
import {BottomFade} from '../components/artwork/BottomFade';
import {CountBadge} from '../components/Badge';
import {Icon, type IconName} from '../components/Icon';
import {useBottomMargin} from '../components/layout/insets';
import {FLOATING_SHADOW, GUTTER, TAB_BAR_HEIGHT} from '../constants/theme';
import {t} from '../utils/i18n';
import type {TabParamList} from './types';

const TIMING = {duration: 300};
const NARROW_SCREEN_WIDTH = 360;
const MIN_ITEM_WIDTH = 44;

const TABS: Record<
  keyof TabParamList,
  {icon: IconName; label: string; selectedWidth: number}
> = {
  Rounds: {icon: 'flag', label: t('tabs.rounds'), selectedWidth: 120},
  Directory: {icon: 'members', label: t('tabs.directory'), selectedWidth: 134},
  Referrals: {icon: 'referral', label: t('tabs.referrals'), selectedWidth: 134},
  Board: {icon: 'trophy', label: t('tabs.board'), selectedWidth: 164},
};

interface TabItemProps {
  name: keyof TabParamList;
  isSelected: boolean;
  pendingCount: number;
  onPress: () => void;
}

function TabItem({name, isSelected, pendingCount, onPress}: TabItemProps) {
  const {icon, label, selectedWidth} = TABS[name];
  // withTiming jumps to its end value when Reduce Motion is on.
  const widthStyle = useAnimatedStyle(() => ({
    minWidth: MIN_ITEM_WIDTH,
    flexShrink: 1,
    flexBasis: withTiming(isSelected ? selectedWidth : MIN_ITEM_WIDTH, TIMING),
    flexGrow: withTiming(isSelected ? 0 : 1, TIMING),
  }));
  return (
    <Animated.View style={widthStyle}>
      <Pressable
        role="tab"
        aria-selected={isSelected}
        aria-label={
          pendingCount > 0
            ? t('tabs.withPending', {label, count: pendingCount})
            : label
        }
        onPress={onPress}
        className={`h-12 flex-row items-center justify-center gap-2 overflow-hidden rounded-full px-1 active:opacity-70 ${isSelected ? 'bg-inverse' : 'bg-transparent'}`}>
        <Icon
          name={icon}
          size={isSelected ? 20 : 23}
          color={isSelected ? 'on-inverse' : 'secondary'}
          variant={isSelected && icon !== 'referral' ? 'Bold' : 'Linear'}
        />
        {isSelected && (
          <AppText
            variant="labelStrong"
            color="on-inverse"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            className="shrink">
            {label}
          </AppText>
        )}
      </Pressable>
      {!isSelected && pendingCount > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute left-1/2 top-0.5 ml-0.5">
          <CountBadge count={pendingCount} />
        </View>
      )}
    </Animated.View>
  );
}

export function TabBar({state, descriptors, navigation}: BottomTabBarProps) {
  const bottom = useBottomMargin();
  const marginHorizontal =
    useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 12 : GUTTER;
  return (
    <>
      <BottomFade height={bottom + TAB_BAR_HEIGHT} />
      <View
        role="tablist"
        className="absolute inset-x-0 flex-row items-center rounded-full border border-border bg-surface px-[7px]"
        style={{
          ...FLOATING_SHADOW,
          bottom,
          marginHorizontal,
          height: TAB_BAR_HEIGHT,
        }}>
        {state.routes.map((route, index) => (
          <TabItem
            key={route.key}
            name={route.name as keyof TabParamList}
            isSelected={index === state.index}
            pendingCount={Number(
              descriptors[route.key]?.options.tabBarBadge ?? 0,
            )}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(route.name, route.params);
            }}
          />
        ))}
      </View>
    </>
  );
}

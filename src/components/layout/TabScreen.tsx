import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HEADER_SHADOW, TAB_BAR_HEIGHT} from '../../constants/theme';
import {AppText} from '../AppText';
import {Logo} from '../artwork/Logo';
import {OfflineBar} from './OfflineBar';
import {ProfileButton} from './ProfileButton';
import {ContentInsetsContext, useBottomMargin} from './insets';

interface TabScreenProps {
  title: string;
  action?: ReactNode;
  /** Stays fixed under the header, such as a search field or a segmented control. */
  controls?: ReactNode;
  children: ReactNode;
}

export function TabScreen({title, action, controls, children}: TabScreenProps) {
  const insets = useSafeAreaInsets();
  const tabBarInset = useBottomMargin() + TAB_BAR_HEIGHT;
  return (
    <View className="flex-1 bg-background">
      <View
        className="z-10 flex-row items-center gap-3 rounded-b-header bg-surface px-5 pb-4"
        style={{...HEADER_SHADOW, paddingTop: insets.top + 10}}>
        <Logo size={40} />
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          className="flex-1">
          {title}
        </AppText>
        {action}
        <ProfileButton />
      </View>
      <OfflineBar className="-mb-1 mt-3" />
      {controls ? (
        <View className="gap-3 px-5 pb-3 pt-4">{controls}</View>
      ) : null}
      <ContentInsetsContext
        value={{top: controls ? 0 : 16, bottom: tabBarInset}}>
        {children}
      </ContentInsetsContext>
    </View>
  );
}

import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Glow} from '../artwork/Glow';
import {OfflineBar} from './OfflineBar';
import {TitleBar} from './TitleBar';

const GLOWS = {
  limeCorner: (
    <Glow
      color="accent"
      className="-right-[190px] -top-[170px] h-[420px] w-[420px]"
    />
  ),
  limeCenter: (
    <Glow
      color="accent"
      className="-top-[100px] h-[420px] w-[420px] self-center"
    />
  ),
  violetCorner: (
    <Glow
      color="violet"
      opacity={0.35}
      className="-right-[190px] -top-[190px] h-[420px] w-[420px]"
    />
  ),
};

interface ScreenBackgroundProps {
  glow?: keyof typeof GLOWS;
  children: ReactNode;
}

export function ScreenBackground({glow, children}: ScreenBackgroundProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{paddingTop: insets.top}}>
      {glow && (
        <View className="pointer-events-none absolute inset-0 overflow-hidden">
          {GLOWS[glow]}
        </View>
      )}
      {children}
    </View>
  );
}

interface StackScreenProps extends ScreenBackgroundProps {
  title?: string;
  action?: ReactNode;
}

/** A signed-in screen with a back button. */
export function StackScreen({title, action, glow, children}: StackScreenProps) {
  return (
    <ScreenBackground glow={glow}>
      <TitleBar title={title} action={action} />
      <OfflineBar />
      {children}
    </ScreenBackground>
  );
}

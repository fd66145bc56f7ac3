import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

interface StandingTargetProps {
  accessibilityLabel: string;
  onPress: (() => void) | undefined;
  className: string;
  children: ReactNode;
}

/** Groups a standing for screen readers. With `onPress` it is a button. */
export function StandingTarget({
  accessibilityLabel,
  onPress,
  className,
  children,
}: StandingTargetProps) {
  if (!onPress) {
    return (
      <View accessible aria-label={accessibilityLabel} className={className}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`active:opacity-70 ${className}`}>
      {children}
    </Pressable>
  );
}

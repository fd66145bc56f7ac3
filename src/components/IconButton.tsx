import {Pressable} from 'react-native';
import type {ColorName} from '../constants/theme';
import {Icon, type IconName} from './Icon';
import {TONES} from './tones';

const VARIANTS = {
  surface: {className: 'bg-surface', color: 'foreground'},
  accent: TONES.accent,
  onBrand: TONES.onBrand,
  plain: {className: '', color: 'secondary'},
} satisfies Record<string, {className: string; color: ColorName}>;

export type IconButtonVariant = keyof typeof VARIANTS;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
}: IconButtonProps) {
  const {className, color} = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${className}`}>
      <Icon name={icon} color={color} size={icon === 'add' ? 24 : 20} />
    </Pressable>
  );
}

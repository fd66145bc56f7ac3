import {ActivityIndicator, Pressable} from 'react-native';
import type {ColorName} from '../constants/theme';
import {usePalette} from '../utils/hooks/usePalette';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {TONES} from './tones';

const VARIANTS = {
  primary: {className: 'bg-inverse', color: 'on-inverse'},
  accent: TONES.accent,
  tonal: {className: 'bg-muted', color: 'foreground'},
  outline: {className: 'border border-border bg-surface', color: 'foreground'},
  danger: TONES.danger,
  info: TONES.info,
  onBrand: TONES.onBrand,
  onBrandSolid: {className: 'bg-on-brand', color: 'brand'},
} satisfies Record<string, {className: string; color: ColorName}>;

const SIZE_CLASSES = {large: 'min-h-13 px-6', small: 'min-h-11 px-3'};

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Makes the button one option of a radio group. */
  isChecked?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  isChecked,
  accessibilityLabel,
  className = '',
}: ButtonProps) {
  const palette = usePalette();
  const {className: variantClass, color} = VARIANTS[variant];
  const opacityClass = isDisabled ? 'opacity-45' : 'opacity-100';
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isChecked}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70 ${SIZE_CLASSES[size]} ${variantClass} ${opacityClass} ${className}`}>
      {isLoading && <ActivityIndicator color={palette[color]} />}
      {icon && !isLoading && (
        <Icon
          name={icon}
          size={19}
          color={color}
          variant={isChecked ? 'Bold' : 'Linear'}
        />
      )}
      <AppText variant="strong" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}

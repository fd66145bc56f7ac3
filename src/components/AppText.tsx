import {Text, type TextProps} from 'react-native';
import {MAX_FONT_SCALE, type ColorName} from '../constants/theme';
import {usePalette} from '../utils/hooks/usePalette';

const VARIANT_CLASSES = {
  display: 'font-poppins-bold text-display tracking-[-0.5px]',
  title: 'font-poppins-bold text-title tracking-[-0.3px]',
  heading: 'font-poppins-semibold text-heading',
  body: 'font-poppins text-body',
  strong: 'font-poppins-semibold text-body',
  caption: 'font-poppins text-caption',
  label: 'font-poppins-medium text-caption',
  labelStrong: 'font-poppins-semibold text-caption',
  overline: 'font-poppins-semibold text-badge uppercase tracking-[0.6px]',
  badge: 'font-poppins-semibold text-badge',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

interface AppTextProps extends Omit<TextProps, 'style'> {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  className = '',
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={{color: palette[color]}}
      {...textProps}
    />
  );
}

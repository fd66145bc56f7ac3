import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';
import type {ColorName} from '../../constants/theme';
import {usePalette} from '../../utils/hooks/usePalette';

interface GlowProps {
  color: ColorName;
  /** The position and size of the circle's bounding box. */
  className: string;
  opacity?: number;
}

/** A soft circle of color behind a screen's or a card's content. */
export function Glow({color, className, opacity = 0.5}: GlowProps) {
  const gradientId = useId();
  const stopColor = usePalette()[color];
  return (
    <View aria-hidden className={`pointer-events-none absolute ${className}`}>
      <Svg width="100%" height="100%" viewBox="0 0 2 2">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={stopColor} stopOpacity={opacity} />
            <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={1} cy={1} r={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

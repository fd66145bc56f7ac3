import Svg, {Ellipse, Path, Rect} from 'react-native-svg';
import {usePalette} from '../../utils/hooks/usePalette';

interface LogoProps {
  size: number;
  background?: 'brand' | 'brand-raised';
}

export function Logo({size, background = 'brand'}: LogoProps) {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" fill="none">
      <Rect width={48} height={48} rx={15} fill={palette[background]} />
      <Ellipse
        cx={21}
        cy={35}
        rx={10}
        ry={3.4}
        stroke={palette.accent}
        strokeWidth={2}
      />
      <Ellipse
        cx={30}
        cy={35}
        rx={8}
        ry={3.4}
        stroke={palette['on-brand']}
        strokeWidth={2}
      />
      <Path
        d="M18 35V10"
        stroke={palette['on-brand']}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
      <Path d="M19 10l15 6-15 6z" fill={palette.accent} />
    </Svg>
  );
}

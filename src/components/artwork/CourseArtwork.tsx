import {View} from 'react-native';
import Svg, {Circle, Ellipse, Path} from 'react-native-svg';
import {usePalette} from '../../utils/hooks/usePalette';
import {Glow} from './Glow';

const FAR_HILL_COLOR = '#1C4D33';
const GREEN_COLOR = '#4C9150';
const HOLE_COLOR = '#0E2A1C';

/**
 * The course at sunset, along the bottom of a `bg-brand` parent. The flag takes the rightmost
 * 90 points, which text must leave free. `className` sets the bottom offset.
 */
export function CourseArtwork({className = 'bottom-0'}: {className?: string}) {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      className={`pointer-events-none absolute inset-x-0 h-[190px] ${className}`}>
      <View className="absolute -top-[100px] bottom-5 inset-x-0 overflow-hidden">
        <Glow
          color="accent"
          className="-right-[120px] top-0 h-[340px] w-[340px]"
        />
      </View>
      <View className="absolute inset-0">
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 350 190"
          preserveAspectRatio="none">
          <Path
            d="M0 126C105 144 192.5 66 350 86V180H0z"
            fill={FAR_HILL_COLOR}
          />
          <Path
            d="M0 162C140 164 217 88 350 104V180H0z"
            fill={palette['brand-raised']}
          />
          <Path
            d="M0 146C122.5 130 210 162 350 144V190H0z"
            fill={palette.brand}
          />
        </Svg>
      </View>
      <View className="absolute right-0 top-0">
        <Svg width={110} height={190} viewBox="240 0 110 190">
          <Ellipse cx={288} cy={122} rx={44} ry={10} fill={GREEN_COLOR} />
          <Ellipse cx={284} cy={122} rx={6} ry={2} fill={HOLE_COLOR} />
          <Path
            d="M284 122V56"
            stroke={palette['on-brand']}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
          <Path d="M285 56l28 10-28 10z" fill={palette.accent} />
          <Circle cx={308} cy={122} r={3} fill={palette['on-brand']} />
        </Svg>
      </View>
    </View>
  );
}

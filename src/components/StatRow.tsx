import {View} from 'react-native';
import {AppText} from './AppText';

interface StatRowProps {
  stats: {label: string; count: number}[];
}

export function StatRow({stats}: StatRowProps) {
  return (
    <View className="flex-row gap-2">
      {stats.map(({label, count}) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${count}`}
          className="flex-1 items-center">
          <AppText variant="title">{count}</AppText>
          <AppText
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={1.5}
            className="text-center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

import {View} from 'react-native';
import {RoundCardsSkeleton} from '../../../components/RoundSummary';
import {Skeleton} from '../../../components/Skeleton';

export function RoundsSkeleton() {
  return (
    <>
      <Skeleton className="h-[280px] rounded-hero" />
      <Skeleton className="ml-1 mt-2.5 h-[18px] w-28 rounded-full" />
      <RoundCardsSkeleton cardCount={3}>
        <View className="flex-row gap-2">
          <Skeleton className="h-11 flex-1 rounded-full" />
          <Skeleton className="h-11 flex-1 rounded-full" />
        </View>
      </RoundCardsSkeleton>
    </>
  );
}

import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Skeleton, TextLinesSkeleton} from '../../../components/Skeleton';

const CARD_COUNT = 5;

export function ReferralsSkeleton() {
  return Array.from({length: CARD_COUNT}, (_, index) => (
    <Card key={index} className="gap-3">
      <View className="flex-row items-center gap-3">
        <Skeleton className="h-11 w-11 rounded-full" />
        <TextLinesSkeleton />
        <Skeleton className="h-[26px] w-[72px] rounded-full" />
      </View>
      <Skeleton className="h-3.5 w-5/6 rounded-full" />
      <Skeleton className="h-3 w-1/3 rounded-full" />
    </Card>
  ));
}

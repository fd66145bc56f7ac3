import {View} from 'react-native';
import {RowListSkeleton, Skeleton} from '../../../components/Skeleton';

export function DirectorySkeleton() {
  return (
    <>
      <Skeleton className="h-13 rounded-full" />
      <View className="flex-row gap-2">
        <Skeleton className="h-[38px] w-11 rounded-full" />
        <Skeleton className="h-[38px] w-28 rounded-full" />
        <Skeleton className="h-[38px] w-24 rounded-full" />
      </View>
      <Skeleton className="ml-1 h-3.5 w-20 rounded-full" />
      <RowListSkeleton />
    </>
  );
}

export function MemberDetailSkeleton() {
  return (
    <>
      <View className="items-center gap-3">
        <Skeleton className="h-28 w-28 rounded-full" />
        <Skeleton className="h-6 w-40 rounded-full" />
        <Skeleton className="h-3.5 w-56 rounded-full" />
        <Skeleton className="h-6 w-20 rounded-full" />
      </View>
      <Skeleton className="h-24 rounded-card" />
      <Skeleton className="h-28 rounded-card" />
      <Skeleton className="h-14 rounded-card" />
    </>
  );
}

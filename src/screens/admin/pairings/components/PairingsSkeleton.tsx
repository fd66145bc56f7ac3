import {View} from 'react-native';
import {Card} from '../../../../components/Card';
import {Skeleton, TextLinesSkeleton} from '../../../../components/Skeleton';

const GROUP_COUNT = 4;

function TileRowSkeleton() {
  return (
    <View className="flex-row gap-2">
      <Skeleton className="h-12 flex-1 rounded-field" />
      <Skeleton className="h-12 flex-1 rounded-field" />
    </View>
  );
}

export function PairingsSkeleton() {
  return (
    <>
      <Card className="flex-row items-center gap-3 py-3">
        <TextLinesSkeleton />
        <Skeleton className="h-11 w-28 rounded-full" />
      </Card>
      {Array.from({length: GROUP_COUNT}, (_, index) => (
        <Card key={index} className="gap-2">
          <Skeleton className="my-1.5 h-3.5 w-2/5 rounded-full" />
          <TileRowSkeleton />
          <TileRowSkeleton />
        </Card>
      ))}
    </>
  );
}

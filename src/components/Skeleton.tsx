import {View} from 'react-native';
import {RowCard} from './Card';
import {Row} from './Row';

/** A placeholder block. `className` gives its size and radius. */
export function Skeleton({className}: {className: string}) {
  return <View className={`bg-muted ${className}`} />;
}

export function TextLinesSkeleton() {
  return (
    <View className="flex-1 gap-2">
      <Skeleton className="h-3.5 w-3/4 rounded-full" />
      <Skeleton className="h-3 w-1/2 rounded-full" />
    </View>
  );
}

export function RowListSkeleton({rowCount = 8}: {rowCount?: number}) {
  return (
    <RowCard>
      {Array.from({length: rowCount}, (_, index) => (
        <Row key={index}>
          <Skeleton className="h-11 w-11 rounded-full" />
          <TextLinesSkeleton />
        </Row>
      ))}
    </RowCard>
  );
}

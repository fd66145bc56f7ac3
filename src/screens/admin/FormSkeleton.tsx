import {View} from 'react-native';
import {Skeleton} from '../../components/Skeleton';

export function FormSkeleton({fieldCount}: {fieldCount: number}) {
  return Array.from({length: fieldCount}, (_, index) => (
    <View key={index} className="gap-2.5">
      <Skeleton className="h-3.5 w-24 rounded-full" />
      <Skeleton className="h-13 rounded-field" />
    </View>
  ));
}

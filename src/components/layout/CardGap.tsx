import {View} from 'react-native';

/** The `ItemSeparatorComponent` of a list of cards. */
export function CardGap() {
  return <View className="h-3" />;
}

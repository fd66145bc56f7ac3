import {View} from 'react-native';
import {AppText} from './AppText';
import {TextLink} from './TextLink';

interface SectionHeaderProps {
  title: string;
  action?: {label: string; onPress: () => void};
}

export function SectionHeader({title, action}: SectionHeaderProps) {
  return (
    <View className="-mb-0.5 mt-1.5 flex-row items-center gap-3 px-1">
      <AppText role="heading" variant="heading" className="flex-1">
        {title}
      </AppText>
      {action && <TextLink {...action} />}
    </View>
  );
}

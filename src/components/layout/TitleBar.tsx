import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {t} from '../../utils/i18n';
import {AppText} from '../AppText';
import {IconButton, type IconButtonVariant} from '../IconButton';

export function BackButton({variant}: {variant?: IconButtonVariant}) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="back"
      variant={variant}
      accessibilityLabel={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}

interface TitleBarProps {
  title?: string;
  leading?: ReactNode;
  action?: ReactNode;
}

export function TitleBar({
  title,
  leading = <BackButton />,
  action,
}: TitleBarProps) {
  return (
    <View className="flex-row items-center gap-2 px-5 pb-4 pt-2">
      {leading}
      <View className="flex-1">
        {title ? (
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
            className="text-center">
            {title}
          </AppText>
        ) : null}
      </View>
      <View className="min-w-11">{action}</View>
    </View>
  );
}

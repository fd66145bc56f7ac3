import {Pressable} from 'react-native';
import type {ColorName} from '../constants/theme';
import {AppText} from './AppText';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isUnderlined?: boolean;
}

/** The negative margin keeps the 44-point target from adding height to its row. */
export function TextLink({
  label,
  onPress,
  color = 'link',
  isUnderlined = false,
}: TextLinkProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="-my-3 min-h-11 min-w-11 justify-center active:opacity-60">
      <AppText
        variant="labelStrong"
        color={color}
        className={isUnderlined ? 'underline' : ''}>
        {label}
      </AppText>
    </Pressable>
  );
}

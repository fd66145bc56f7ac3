import {TextInput, View} from 'react-native';
import {MAX_FONT_SCALE} from '../../constants/theme';
import {usePalette} from '../../utils/hooks/usePalette';
import {t} from '../../utils/i18n';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({placeholder, value, onChange}: SearchFieldProps) {
  const palette = usePalette();
  return (
    <View className="flex-row items-center gap-2.5 rounded-full bg-surface pl-4 pr-1">
      <Icon name="search" color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.secondary}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="min-h-13 min-w-0 flex-1 p-0 font-poppins text-input text-foreground"
      />
      {value !== '' && (
        <IconButton
          icon="close"
          variant="plain"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

import {useController, type FieldValues} from 'react-hook-form';
import {Keyboard, useWindowDimensions, View} from 'react-native';
import {Dropdown} from 'react-native-element-dropdown';
import {GUTTER, MAX_FONT_SCALE} from '../../constants/theme';
import type {Industry} from '../../services/types';
import {getIndustryLabel} from '../../utils/helpers/memberDisplay';
import {usePalette} from '../../utils/hooks/usePalette';
import {t} from '../../utils/i18n';
import {INDUSTRIES} from '../../utils/validation/fields';
import {AppText} from '../AppText';
import type {Option} from '../ChipGroup';
import {Icon} from '../Icon';
import {FieldFrame, getFieldBoxClass} from './FieldFrame';
import type {ControllerProps} from './TextField';

const OPTIONS = INDUSTRIES.map(value => ({
  value,
  label: getIndustryLabel(value),
}));

function renderOption({label}: Option<Industry>, isSelected?: boolean) {
  return (
    <View
      role="option"
      aria-selected={isSelected}
      className="min-h-12 flex-row items-center gap-3 px-5 py-2">
      <AppText variant={isSelected ? 'strong' : 'body'} className="flex-1">
        {label}
      </AppText>
      {isSelected && <Icon name="check" color="link" variant="Bold" />}
    </View>
  );
}

function renderChevron() {
  return <Icon name="chevronDown" size={18} />;
}

export function IndustryField<Values extends FieldValues, Output = Values>({
  control,
  name,
}: ControllerProps<Values, Industry, Output>) {
  const {field, fieldState} = useController({control, name});
  const palette = usePalette();
  const {width, height} = useWindowDimensions();
  const label = t('profile.industry');
  const styles = {
    trigger: {flex: 1},
    triggerText: {color: palette.foreground, fontSize: 15, paddingVertical: 13},
    list: {
      width: width - 2 * GUTTER,
      maxHeight: height * 0.7,
      backgroundColor: palette.surface,
      borderRadius: 24,
      borderWidth: 0,
      overflow: 'hidden',
    },
  } as const;
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <View className={getFieldBoxClass({hasError: fieldState.invalid})}>
        <Dropdown
          mode="modal"
          accessibilityLabel={`${label}: ${getIndustryLabel(field.value)}`}
          data={OPTIONS}
          labelField="label"
          valueField="value"
          value={field.value}
          onChange={option => field.onChange(option.value)}
          onFocus={Keyboard.dismiss}
          renderItem={renderOption}
          renderRightIcon={renderChevron}
          autoScroll={false}
          flatListProps={{initialNumToRender: OPTIONS.length}}
          fontFamily="Poppins-Regular"
          activeColor={palette.muted}
          backgroundColor="rgba(0, 0, 0, 0.5)"
          style={styles.trigger}
          selectedTextStyle={styles.triggerText}
          selectedTextProps={{
            role: 'button',
            maxFontSizeMultiplier: MAX_FONT_SCALE,
          }}
          containerStyle={styles.list}
        />
      </View>
    </FieldFrame>
  );
}

import {Pressable, ScrollView, View} from 'react-native';
import {AppText} from './AppText';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single-choice row of chips. It scrolls sideways through the screen's gutters. */
export function ChipGroup<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="-mx-5 -my-[3px]">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5">
        {options.map(option => {
          const isChecked = option.value === value;
          return (
            <Pressable
              key={option.label}
              role="radio"
              aria-checked={isChecked}
              onPress={() => onChange(option.value)}
              className="py-[3px] active:opacity-70">
              <View
                className={`min-w-11 items-center rounded-full px-3.5 py-2.5 ${isChecked ? 'bg-inverse' : 'bg-surface'}`}>
                <AppText
                  variant="label"
                  color={isChecked ? 'on-inverse' : 'foreground'}>
                  {option.label}
                </AppText>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

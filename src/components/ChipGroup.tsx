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
  /** Shows every chip at once. By default the row scrolls through the screen's gutters. */
  isWrapped?: boolean;
}

/** A single-choice row of chips. */
export function ChipGroup<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isWrapped = false,
}: ChipGroupProps<Value>) {
  const chips = options.map(option => {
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
  });
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="-mx-5 -my-[3px]">
      {isWrapped ? (
        <View className="flex-row flex-wrap gap-x-2 px-5">{chips}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-5">
          {chips}
        </ScrollView>
      )}
    </View>
  );
}

import {Pressable, View} from 'react-native';
import {AppText} from './AppText';
import {CountBadge} from './Badge';
import type {Option} from './ChipGroup';

interface SegmentedControlProps<Value> {
  options: readonly (Option<Value> & {count?: number})[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-full bg-muted px-1">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="flex-1 py-1 active:opacity-70">
            <View
              className={`min-h-[38px] grow flex-row items-center justify-center gap-1.5 rounded-full px-2 ${isSelected ? 'bg-raised' : 'bg-transparent'}`}>
              <AppText
                variant="labelStrong"
                color={isSelected ? 'foreground' : 'secondary'}
                className="shrink text-center">
                {option.label}
              </AppText>
              {option.count ? <CountBadge count={option.count} /> : null}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

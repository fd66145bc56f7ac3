import {useState} from 'react';

export interface ListFilter<Value, Item> {
  value: Value;
  label: string;
  isMatch: (item: Item) => boolean;
}

/** Returns the items that match the chosen filter, and ChipGroup props that count each filter's. */
export function useListFilter<Value, Item>(
  items: Item[],
  filters: ListFilter<Value, Item>[],
  initialValue: NoInfer<Value>,
) {
  const [value, setValue] = useState<Value>(initialValue);
  const chosenFilter = filters.find(filter => filter.value === value);
  const options = filters.map(filter => ({
    value: filter.value,
    label: `${filter.label} ${items.filter(filter.isMatch).length}`,
  }));
  return {
    filteredItems: items.filter(item => chosenFilter?.isMatch(item)),
    chipProps: {options, value, onChange: setValue},
  };
}

import type { MenuItem } from '../../native-views/native-views';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of several options. Values are compared with `===`. */
export interface SingleChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function createChoiceMenuItems<Value>({ options, value, onChange }: SingleChoiceProps<Value>): MenuItem[] {
  return options.map((option) => ({
    label: option.label,
    isSelected: option.value === value,
    onSelect: () => onChange(option.value),
  }));
}

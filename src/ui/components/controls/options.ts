import { joinDetails } from '@/i18n/join-details';

import type { MenuItem } from '../../native-views/native-views';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown after `label`, only in a menu. */
  detail?: string;
}

/** The props of a control that selects one of several options. Values are compared with `===`. */
export interface SingleChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function createChoiceMenuItems<Value>({ options, value, onChange }: SingleChoiceProps<Value>): MenuItem[] {
  return options.map((option) => ({
    label: joinDetails([option.label, option.detail]),
    isSelected: option.value === value,
    onSelect: () => onChange(option.value),
  }));
}

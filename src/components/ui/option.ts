import type { ThemeColor } from '../../theme/theme';
import type { IconName } from './Icon';

export interface Option<Value = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  color?: ThemeColor;
}

/** The props of a control that selects one of `options`. */
export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

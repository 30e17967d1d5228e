import type { LucideIcon } from 'lucide-react-native';

export type OptionValue = string | number | boolean | null;

export type Option<Value extends OptionValue> = {
  value: Value;
  label: string;
  /** Shown in an `OptionSheet` only. */
  description?: string;
  icon?: LucideIcon;
};

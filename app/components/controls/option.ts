export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  icon?: string;
}

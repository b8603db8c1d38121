import type { ReactElement } from 'react';
import type { Option, OptionValue } from './option';
import Pill from './Pill';
import PillRow from './PillRow';

interface Props<Value extends OptionValue> {
  /** Read out, not shown. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: Value) => void;
  wrap?: boolean;
}

export default function FilterPills<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  wrap,
}: Props<Value>): ReactElement {
  return (
    <PillRow role="radiogroup" label={label} wrap={wrap}>
      {options.map(option => (
        <Pill
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </PillRow>
  );
}

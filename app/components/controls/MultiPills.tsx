import type { ReactElement } from 'react';
import type { Option, OptionValue } from './option';
import Pill from './Pill';
import PillRow from './PillRow';

interface Props<Value extends OptionValue> {
  /** Read out, not shown. */
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
  wrap?: boolean;
}

export default function MultiPills<Value extends OptionValue>({
  label,
  options,
  values,
  onChange,
  wrap,
}: Props<Value>): ReactElement {
  return (
    <PillRow role="group" label={label} wrap={wrap}>
      {options.map(({ value, label: name, icon }) => {
        const selected = values.includes(value);
        return (
          <Pill
            key={String(value)}
            role="checkbox"
            label={name}
            icon={selected ? 'check' : icon}
            selected={selected}
            onPress={() =>
              onChange(
                selected
                  ? values.filter(kept => kept !== value)
                  : [...values, value],
              )
            }
          />
        );
      })}
    </PillRow>
  );
}

import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import ChoiceButton from './ChoiceButton';
import Field from './Field';
import Menu from './Menu';
import type { Option, OptionValue } from './option';

interface Props<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  error?: string | null;
  hideLabel?: boolean;
}

export default function Dropdown<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  placeholder,
  error,
  hideLabel,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const button = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const [anchor, setAnchor] = useState({ x: 0, y: 0, width: 0, height: 0 });

  function show(): void {
    Keyboard.dismiss();
    button.current?.measureInWindow((x, y, width, height) =>
      setAnchor({ x, y, width, height }),
    );
    setOpen(true);
  }

  return (
    <Field label={hideLabel ? undefined : label} error={error}>
      <View ref={button} collapsable={false}>
        <ChoiceButton
          label={label}
          choice={options.find(option => option.value === value)?.label}
          placeholder={placeholder ?? t('choose')}
          invalid={!!error}
          open={open}
          onPress={show}
        />
        {open && (
          <Menu
            label={label}
            anchor={anchor}
            options={options}
            value={value}
            onDismiss={() => setOpen(false)}
            onPick={picked => {
              setOpen(false);
              onChange(picked);
            }}
          />
        )}
      </View>
    </Field>
  );
}

import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import ChoiceButton from './ChoiceButton';
import Field from './Field';

interface Props {
  label: string;
  icon: string;
  choice: string | undefined;
  placeholder: string;
  error?: string | null;
  /** The dialog, while it is open. */
  children: (close: () => void) => ReactElement;
}

/** A field whose value is chosen in a dialog. */
export default function PickerField({
  error,
  children,
  ...button
}: Props): ReactElement {
  const [open, setOpen] = useState(false);

  function show(): void {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <Field label={button.label} error={error}>
      <ChoiceButton {...button} invalid={!!error} open={open} onPress={show} />
      {open && children(() => setOpen(false))}
    </Field>
  );
}

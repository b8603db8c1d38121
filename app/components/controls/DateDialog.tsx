import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import InlineDatePicker from '../../device/InlineDatePicker';
import { useTheme } from '../../theme';
import Dialog from './Dialog';

interface Props {
  title: string;
  mode: 'date' | 'datetime';
  initial: Date;
  min?: Date;
  max?: Date;
  onPick: (date: Date) => void;
  onDismiss: () => void;
  onClear?: () => void;
}

export default function DateDialog({
  title,
  mode,
  initial,
  min,
  max,
  onPick,
  onDismiss,
  onClear,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const [date, setDate] = useState(initial);
  return (
    <Dialog
      visible
      title={title}
      onDismiss={onDismiss}
      actions={[
        ...(onClear ? [{ label: t('clear'), onPress: onClear }] : []),
        { label: t('cancel'), onPress: onDismiss },
        { label: t('done'), onPress: () => onPick(date) },
      ]}
    >
      <InlineDatePicker
        label={title}
        mode={mode}
        value={date}
        onChange={setDate}
        minimumDate={min}
        maximumDate={max}
        dark={dark}
      />
    </Dialog>
  );
}

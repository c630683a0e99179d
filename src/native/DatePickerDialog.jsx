import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';

/**
 * Android's date dialog. It opens once per mount, since reopening it on a
 * render would reset the selected day.
 *
 * @param {import('../context/ServicesContext').DatePickerProps} props
 */
export function DatePickerDialog({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}) {
  const handleValueChange = useEffectEvent((_event, date) =>
    onSelect(lightFormat(date, 'yyyy-MM-dd')),
  );
  const handleDismiss = useEffectEvent(() => onDismiss());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      minimumDate: parseISO(minimumDate),
      maximumDate: parseISO(maximumDate),
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

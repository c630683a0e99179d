import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { useTheme } from '../context/ThemeContext';

/**
 * The iOS calendar in a sheet. Changing the month also changes the value, so
 * the date is reported on Done only.
 *
 * @param {import('../context/ServicesContext').DatePickerProps} props
 */
export function DatePickerSheet({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}) {
  const { tw, colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => parseISO(value));

  return (
    <BottomSheet
      isVisible
      title="Choose a date"
      onClose={onDismiss}
      footer={
        <Button
          label="Done"
          onPress={() => onSelect(lightFormat(selectedDate, 'yyyy-MM-dd'))}
        />
      }
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        minimumDate={parseISO(minimumDate)}
        maximumDate={parseISO(maximumDate)}
        onValueChange={(_event, date) => setSelectedDate(date)}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={tw`self-center`}
      />
    </BottomSheet>
  );
}

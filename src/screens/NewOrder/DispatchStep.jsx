import { addDays } from 'date-fns/addDays';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { getLengthLimits } from '../../api/formSchemas';
import { vOrderRequest } from '../../api/generated/schemas';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FieldError } from '../../components/FieldError';
import { FieldLabel } from '../../components/FieldLabel';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TextField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { fieldChanged, STEP, stepOpened } from '../../store/orderDraftSlice';
import {
  formatIsoDate,
  formatRelativeDay,
  formatShortDate,
  formatWeekdayDate,
  parseDate,
} from '../../utils/dates';
import { useDraftField } from './useDraftField';

const QUICK_DAY_OFFSETS = [0, 1, 2];
const MAX_NOTES_LENGTH = getLengthLimits(vOrderRequest.entries.notes).maxLength;

export function DispatchStep({
  dispatchOptions: { earliestDate, latestDate },
}) {
  const { tw } = useTheme();
  const { DatePicker } = useServices();
  const dispatch = useDispatch();
  const dispatchDate = useDraftField('dispatchDate') ?? earliestDate;
  const notes = useDraftField('notes');
  const errors = useDraftField('errors');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A draft can be resumed after its date.
  const hasDatePassed = dispatchDate < earliestDate;
  const labToday = parseDate(earliestDate);
  const quickDates = QUICK_DAY_OFFSETS.map(offset =>
    formatIsoDate(addDays(labToday, offset)),
  );

  function selectDate(value) {
    setIsPickerOpen(false);
    dispatch(fieldChanged({ field: 'dispatchDate', value }));
  }

  function handleContinue() {
    selectDate(dispatchDate);
    dispatch(stepOpened(STEP.review));
  }

  return (
    <>
      <ScrollScreen>
        <Card style={tw`gap-2 pb-1`}>
          <FieldLabel>Dispatch date</FieldLabel>
          <ChipRow isWrapping>
            {quickDates.map(date => (
              <Chip
                key={date}
                label={formatRelativeDay(date, labToday)}
                isSelected={date === dispatchDate}
                onPress={() => selectDate(date)}
                style={tw`py-1.5`}
              />
            ))}
          </ChipRow>
          <View style={tw`mt-1 border-t border-border`}>
            <ListRow
              icon={Calendar}
              title={formatWeekdayDate(dispatchDate)}
              subtitle={`Choose any day up to ${formatShortDate(latestDate)}`}
              onPress={() => setIsPickerOpen(true)}
            />
            <FieldError message={errors.dispatchDate} style={tw`pb-3`} />
          </View>
        </Card>
        <Card>
          <TextField
            multiline
            label="Notes for the lab (optional)"
            placeholder="Symptoms, vaccinations, recent treatment"
            value={notes}
            error={errors.notes}
            maxLength={MAX_NOTES_LENGTH}
            onChangeText={value =>
              dispatch(fieldChanged({ field: 'notes', value }))
            }
          />
        </Card>
      </ScrollScreen>
      <ActionBar
        note={
          hasDatePassed && 'That day has passed. Choose a new dispatch date.'
        }
      >
        <Button
          label="Continue"
          isDisabled={hasDatePassed}
          onPress={handleContinue}
        />
      </ActionBar>
      {isPickerOpen && (
        <DatePicker
          value={hasDatePassed ? earliestDate : dispatchDate}
          minimumDate={earliestDate}
          maximumDate={latestDate}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

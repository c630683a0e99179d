import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { useTheme } from '../../context/ThemeContext';
import { buildErrorKey, fieldChanged } from '../../store/orderDraftSlice';
import { joinDetails } from '../../utils/text';
import { AnimalSources } from './AnimalSources';
import { commitAnimalInput } from './sampleThunks';
import { useDraftField } from './useDraftField';

function formatHint(lastRow) {
  if (!lastRow) {
    return 'Add them in the order of your tubes.';
  }
  const { tubeLabel, animalRef, repeatedTubeLabel } = lastRow;
  return joinDetails(
    `Last added: ${tubeLabel}, ${animalRef}`,
    repeatedTubeLabel && `repeats ${repeatedTubeLabel}`,
  );
}

/** The top of the card that the active group's `rows` continue. */
export function AnimalEntry({ rows, onOpenSource }) {
  const { tw } = useTheme();
  const dispatch = useDispatch();
  const animalInput = useDraftField('animalInput');
  const errors = useDraftField('errors');
  const groupId = useDraftField('activeGroupId');
  const invalidRows = rows.filter(
    row => errors[buildErrorKey(row.id, 'animalRef')],
  );
  const addAnimal = () => dispatch(commitAnimalInput());

  return (
    <Card
      style={tw.style(
        'gap-2.5 rounded-b-none border-b-0',
        rows.length > 0 ? 'pb-3' : 'pb-0',
      )}
    >
      <View style={tw`flex-row items-center gap-3`}>
        <AppText role="heading" weight="semibold" style={tw`flex-1`}>
          Animals or lots
        </AppText>
        <AppText
          variant="caption"
          tone="muted"
        >{`${rows.length} added`}</AppText>
      </View>
      <TextField
        isLabelHidden
        label="Animal ID or lot"
        placeholder="Animal ID or lot"
        value={animalInput}
        hint={formatHint(rows[rows.length - 1])}
        error={errors.animalInput ?? errors[buildErrorKey(groupId, 'samples')]}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={value =>
          dispatch(fieldChanged({ field: 'animalInput', value }))
        }
        onSubmitEditing={addAnimal}
        trailing={
          <IconButton
            icon={CirclePlus}
            label="Add animal or lot"
            tone="primary"
            size={48}
            onPress={addAnimal}
            style={tw`-mr-3`}
          />
        }
      />
      <AnimalSources onOpen={onOpenSource} />
      {invalidRows.length > 0 && (
        <FieldError
          message={`The lab could not accept ${invalidRows.map(row => row.tubeLabel).join(', ')}. See the list below.`}
        />
      )}
    </Card>
  );
}

import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { FieldLabel } from '../../../components/FieldLabel';
import { SwitchRow } from '../../../components/SwitchRow';
import { useTheme } from '../../../context/ThemeContext';

const MAX_EXCERPT_LENGTH = 40;
const LAYOUT_LABELS = {
  lines: 'Each whole line is one ID',
  cells: 'Each value is one ID',
  columns: 'The IDs are in one column',
};
const HEADER_OPTIONS = [
  { value: true, label: 'A heading, leave out' },
  { value: false, label: 'Animal or lot, add' },
];

function truncateText(text) {
  return text.length > MAX_EXCERPT_LENGTH
    ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…`
    : text;
}

function formatExcerpt(rows) {
  return truncateText(
    rows.map(row => row.cells.filter(Boolean).join(', ')).join(' / '),
  );
}

function ChoiceChips({ label, options, value, onChange }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2`}>
      <FieldLabel>{label}</FieldLabel>
      <ChipRow isWrapping>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={tw`py-1.5`}
          />
        ))}
      </ChipRow>
    </View>
  );
}

/**
 * @param {object} props
 * @param {import('./parseAnimalRefs').AnimalList} props.list
 * @param {(choices: object) => void} props.onChange Receives all choices for `parseAnimalRefs`.
 */
export function ImportChoices({ list, onChange }) {
  const { tw } = useTheme();
  const { layout, hasHeader, headerRows, columns } = list;
  return (
    <>
      {list.layouts.length > 1 && (
        <ChoiceChips
          label="How is this list written?"
          options={list.layouts.map(value => ({
            value,
            label: LAYOUT_LABELS[value],
          }))}
          value={layout}
          onChange={value => onChange({ layout: value })}
        />
      )}
      {list.question === 'hasHeader' && (
        <ChoiceChips
          label={`The list starts with “${formatExcerpt(headerRows)}”. What is that?`}
          options={HEADER_OPTIONS}
          onChange={value => onChange({ layout, hasHeader: value })}
        />
      )}
      {columns.length > 1 && (
        <ChoiceChips
          label="Which column has the IDs?"
          options={columns.map(column => ({
            value: column.index,
            label: truncateText(column.header || column.values[0]),
          }))}
          value={list.columnIndex}
          onChange={columnIndex => onChange({ layout, hasHeader, columnIndex })}
        />
      )}
      {hasHeader !== undefined && headerRows.length > 0 && (
        <SwitchRow
          title={
            headerRows.length === 1
              ? 'First line is a heading'
              : `First ${headerRows.length} lines are headings`
          }
          subtitle={formatExcerpt(headerRows)}
          value={hasHeader}
          onValueChange={value =>
            onChange({
              layout,
              hasHeader: value,
              columnIndex: list.columnIndex,
            })
          }
          style={tw`py-0`}
        />
      )}
    </>
  );
}

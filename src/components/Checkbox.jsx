import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';

/**
 * A ListRow that is one checkbox. Other props go to ListRow.
 * @param {{label: string, subtitle?: string, isChecked: boolean, onChange: (isChecked: boolean) => void, isDisabled?: boolean}} props
 */
export function Checkbox({ label, isChecked, onChange, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      title={label}
      hasChevron={false}
      leading={<SelectionMark isChecked={isChecked} />}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}

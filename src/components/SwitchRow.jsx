import { ListRow } from './ListRow';
import { Toggle } from './Toggle';

/**
 * A ListRow that is one switch. Other props go to ListRow.
 * @param {{title: string, subtitle?: string, value: boolean, onValueChange: (value: boolean) => void, isDisabled?: boolean}} props
 */
export function SwitchRow({ value, onValueChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      hasChevron={false}
      trailing={<Toggle value={value} />}
      onPress={() => onValueChange(!value)}
      {...rowProps}
    />
  );
}

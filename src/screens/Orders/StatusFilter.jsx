import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';

const OPTIONS = [
  { value: null, label: 'All' },
  // Set from Home only. Pending includes these orders.
  { value: 'awaiting_approval', label: 'Awaiting approval', isShortcut: true },
  { value: 'pending', label: 'Pending' },
  { value: 'in_progress', label: 'In progress' },
  { value: 'delivered', label: 'Delivered' },
];

/** @param {{status: string|null, onChange: (status: string|null) => void}} props */
export function StatusFilter({ status, onChange }) {
  const options = OPTIONS.filter(
    option => !option.isShortcut || option.value === status,
  );
  return (
    <ChipRow>
      {options.map(({ value, label }) => (
        <Chip
          key={label}
          label={label}
          isSelected={value === status}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}

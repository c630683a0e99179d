import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { PickerList } from './PickerList';

/**
 * A single choice closes the sheet; multiple choices are reported as they are toggled.
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 * @param {string} props.title
 * @param {import('./PickerList').PickerOption[]} props.options
 * @param {*} props.value The selected option's value, or an array of values when `isMultiple` is set.
 * @param {(value: *) => void} props.onChange
 * @param {boolean} [props.isMultiple]
 * @param {boolean} [props.isSearchable] Defaults to true above 6 options.
 * @param {string} [props.searchPlaceholder]
 * @param {string} [props.emptyMessage] Shown when `options` is empty.
 * @param {import('react').ReactNode} [props.footer] Replaces the Done button of a multiple picker.
 */
export function PickerSheet({
  isVisible,
  onClose,
  title,
  message,
  footer,
  onChange,
  ...listProps
}) {
  const { isMultiple } = listProps;

  function handleChange(value) {
    onChange(value);
    if (!isMultiple) {
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={title}
      message={message}
      isScrollable={false}
      footer={
        footer ?? (isMultiple && <Button label="Done" onPress={onClose} />)
      }
    >
      <PickerList onChange={handleChange} {...listProps} />
    </BottomSheet>
  );
}

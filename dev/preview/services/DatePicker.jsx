import { useEffect, useRef } from 'react';

export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}) {
  const dialogRef = useRef(null);
  useEffect(() => dialogRef.current.showModal(), []);

  function handleSubmit(event) {
    event.preventDefault();
    onSelect(new FormData(event.currentTarget).get('date'));
  }

  return (
    <dialog
      ref={dialogRef}
      className="date-picker"
      onCancel={() => onDismiss()}
    >
      <form onSubmit={handleSubmit}>
        <label>
          Select date
          <input
            type="date"
            name="date"
            required
            defaultValue={value}
            min={minimumDate}
            max={maximumDate}
          />
        </label>
        <footer>
          <button type="button" onClick={() => onDismiss()}>
            Cancel
          </button>
          <button type="submit">OK</button>
        </footer>
      </form>
    </dialog>
  );
}

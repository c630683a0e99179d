import { useState } from 'react';
import { useToast } from '../../context/ToastContext';
import { formatCount } from '../../utils/text';
import { SkippedSamplesSheet } from './SkippedSamplesSheet';

/**
 * `showOutcome(outcome, change)` reports a `BulkOutcome` as "3 samples `change`":
 * in a toast, or in `outcomeSheet` when samples were skipped.
 */
export function useBulkOutcome() {
  const { showToast } = useToast();
  const [sheetProps, setSheetProps] = useState(null);

  function showOutcome({ changedSampleIds, skipped }, change) {
    const title = `${formatCount(changedSampleIds.length, 'sample')} ${change}`;
    if (skipped.length > 0) {
      setSheetProps({ title, skipped });
    } else {
      showToast({ tone: 'success', message: title });
    }
  }

  const outcomeSheet = sheetProps && (
    <SkippedSamplesSheet {...sheetProps} onClose={() => setSheetProps(null)} />
  );
  return { showOutcome, outcomeSheet };
}

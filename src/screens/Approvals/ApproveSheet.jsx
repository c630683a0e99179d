import { useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { formatCount } from '../../utils/text';

/** Mounted for each decision, so that the share switch always starts off. */
export function ApproveSheet({ order, onApprove, ...sheetProps }) {
  const [shareResults, setShareResults] = useState(false);
  return (
    <ConfirmSheet
      isVisible
      title="Approve this order?"
      message={`The lab will expect ${formatCount(order.sampleCount, 'sample')} from ${order.farmName}.`}
      confirmLabel="Approve order"
      onConfirm={() => onApprove(shareResults)}
      {...sheetProps}
    >
      <SwitchRow
        title={`Share results with ${order.createdByName}`}
        subtitle="Includes provisional results. If auto-share is on for them, they get the results anyway."
        value={shareResults}
        onValueChange={setShareResults}
      />
    </ConfirmSheet>
  );
}

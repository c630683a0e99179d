import { useEffect } from 'react';
import { OPEN_STATUSES } from '../LabOrder/labSamples';

/**
 * Refetches `sheetQuery` when its sample's status differs from `liveStatus`,
 * because live events refresh the order only. It does not while the sample
 * stays editable: a colleague's value would replace the focused field's text,
 * and the next keystroke would append to it.
 */
export function useSheetStatusSync({ sheetQuery, liveStatus, hasDrafts }) {
  const { currentData: sheet, refetch } = sheetQuery;
  const statuses = [sheet?.sample.status, liveStatus];
  const isRefetchDue =
    statuses.every(Boolean) &&
    sheet.sample.status !== liveStatus &&
    !statuses.every(status => OPEN_STATUSES.includes(status)) &&
    !hasDrafts;

  useEffect(() => {
    if (isRefetchDue) {
      refetch();
    }
  }, [isRefetchDue, refetch]);
}

import { useEffect, useRef, useState } from 'react';
import {
  useLookUpCodeMutation,
  useReceiveSamplesMutation,
} from '../../api/labOrdersApi';
import {
  addLogEntry,
  buildErrorEntry,
  buildMatchEntry,
  buildReceiptEntry,
  removeLogEntry,
} from './receiveLog';

/**
 * Processes scanned codes one at a time, in scan order, and logs each outcome.
 * A sample code is received; an order code is only looked up.
 *
 * @param {(match: import('../../api/generated/schemas').CodeMatch, receivedSampleIds: string[]) => void} onMatch
 *   Must not depend on the render that passed it.
 */
export function useScanQueue(onMatch) {
  const [entries, setEntries] = useState([]);
  const [lookUpCode] = useLookUpCodeMutation();
  const [receiveSamples] = useReceiveSamplesMutation();
  const queueRef = useRef(Promise.resolve());
  const pendingCodesRef = useRef(new Set());

  // A queued code must not be sent with the session of the next account.
  useEffect(() => {
    const pendingCodes = pendingCodesRef.current;
    return () => pendingCodes.clear();
  }, []);

  const addEntry = entry => setEntries(items => addLogEntry(items, entry));
  const removeEntry = code => setEntries(items => removeLogEntry(items, code));

  async function resolveCode(code) {
    const { data: match, error } = await lookUpCode(code);
    if (error) {
      return buildErrorEntry(code, error);
    }
    const { order, sampleId } = match;
    const sample = order.samples.find(({ id }) => id === sampleId);
    if (!sample || sample.receivedAt || order.receiveRefusal) {
      onMatch(match, []);
      return buildMatchEntry(match);
    }
    const outcome = await receiveSamples({
      orderId: order.id,
      sampleIds: [sampleId],
    });
    onMatch(match, outcome.data?.receivedSampleIds ?? []);
    return buildReceiptEntry(sample.code, outcome);
  }

  async function processCode(code) {
    if (pendingCodesRef.current.has(code)) {
      const entry = await resolveCode(code);
      pendingCodesRef.current.delete(code);
      setEntries(items => addLogEntry(removeLogEntry(items, code), entry));
    }
  }

  function enqueueCode(text) {
    const code = text.toUpperCase();
    if (!pendingCodesRef.current.has(code)) {
      pendingCodesRef.current.add(code);
      addEntry({ code, label: 'Checking…', kind: 'pending' });
      queueRef.current = queueRef.current.then(() => processCode(code));
    }
  }

  return { entries, enqueueCode, addEntry, removeEntry };
}

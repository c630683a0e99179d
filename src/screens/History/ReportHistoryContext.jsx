import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useMemo } from 'react';
import { useGetPreviousValuesQuery } from '../../api/historyApi';
import { formatShortDate } from '../../utils/dates';
import { formatValue, getAnalyteKey } from './analyteSeries';

const ReportHistoryContext = createContext(null);

/** "Was 171 on 12 Oct", with the unit unless `result` is a number in the same unit. */
function formatPreviousValue(previous, result) {
  const isSameUnit =
    previous.unit === result.unit && result.numericValue !== null;
  const value = isSameUnit ? previous.value : formatValue(previous);
  return `Was ${value} on ${formatShortDate(previous.receivedAt)}`;
}

/** Maps each sample of an individual animal, and each of its results, to its history link. */
function indexLinks(samples, previousValues) {
  const previousByKey = new Map(
    previousValues.map(item => [
      `${item.sampleId}/${getAnalyteKey(item)}`,
      item,
    ]),
  );
  const links = new Map();
  for (const sample of samples.filter(item => item.animalId !== null)) {
    const { animalId } = sample;
    links.set(sample, { params: { animalId } });
    for (const result of sample.results) {
      const analyteKey = getAnalyteKey(result);
      const previous = previousByKey.get(`${sample.id}/${analyteKey}`);
      links.set(result, {
        params: { animalId, analyteKey },
        previousText: previous && formatPreviousValue(previous, result),
      });
    }
  }
  return links;
}

/** Loads the previous values of a published `ReportDetail`. A draft has no history. */
export function ReportHistoryProvider({ report, children }) {
  const isAvailable =
    report.status !== 'draft' &&
    report.samples.some(sample => sample.animalId !== null);
  const { currentData } = useGetPreviousValuesQuery(report.id, {
    skip: !isAvailable,
  });
  const links = useMemo(
    () =>
      isAvailable ? indexLinks(report.samples, currentData?.items ?? []) : null,
    [isAvailable, report.samples, currentData],
  );
  return <ReportHistoryContext value={links}>{children}</ReportHistoryContext>;
}

/**
 * @param {object} item A sample or result object of the provider's report, not a copy.
 * @returns {{openHistory?: () => void, previousText?: string}} Empty for a lot or a draft.
 */
export function useHistoryLink(item) {
  const navigation = useNavigation();
  const link = useContext(ReportHistoryContext)?.get(item);
  return link
    ? {
        previousText: link.previousText,
        openHistory: () => navigation.push('AnimalHistory', link.params),
      }
    : {};
}

import { formatCount } from '../../utils/text';
import { getDraftKey } from './createDraftStore';

/** Joins each `ResultField` of `sheet` with its draft. `value` and `notTestedReason` are what the field shows. */
export function buildCells(sheet, drafts) {
  return sheet.fields.map(field => {
    const cell = { ...field, sampleId: sheet.sample.id };
    const key = getDraftKey(cell);
    const draft = drafts.get(key);
    const input = (!sheet.editRefusal && draft?.input) || field.result;
    return {
      ...cell,
      key,
      draft,
      value: input?.value ?? '',
      notTestedReason: input?.notTestedReason ?? null,
    };
  });
}

export function groupCellsByAnalysis(cells) {
  const analysisCodes = new Set(cells.map(cell => cell.analysisCode));
  return [...analysisCodes].map(code =>
    cells.filter(cell => cell.analysisCode === code),
  );
}

/** Returns why the sample cannot be marked final, or null. A draft counts, since it is saved first. */
export function getFinaliseRefusal(cells) {
  const failedCount = cells.filter(cell => cell.draft?.error).length;
  if (failedCount > 0) {
    return `${formatCount(failedCount, 'value')} not saved`;
  }
  const emptyCells = cells.filter(
    cell => !cell.value.trim() && !cell.notTestedReason,
  );
  const missingCount = emptyCells.filter(cell => cell.isRequired).length;
  if (missingCount > 0) {
    return `${formatCount(missingCount, 'value')} still needed`;
  }
  return emptyCells.length === cells.length ? 'Enter at least one value' : null;
}

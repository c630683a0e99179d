import { formatCount } from '../../utils/text';
import { getDraftKey } from './createDraftStore';

/** Joins a `ResultField` with its draft. `value` and `notTestedReason` are what the field shows. */
export function buildCell({ sample, field, editRefusal }, draft) {
  const cell = { ...field, sampleId: sample.id };
  const input = (!editRefusal && draft?.input) || field.result;
  return {
    ...cell,
    key: getDraftKey(cell),
    draft,
    value: input?.value ?? '',
    notTestedReason: input?.notTestedReason ?? null,
  };
}

export function buildCells({ sample, fields, editRefusal }, drafts) {
  return fields.map(field =>
    buildCell(
      { sample, field, editRefusal },
      drafts.get(getDraftKey({ ...field, sampleId: sample.id })),
    ),
  );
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

import { randomUUID } from 'node:crypto';
import { findAnalysis, getOrder, getTimestamp } from '../database';
import { requireFound, throwIfRefused } from '../responses';
import { getEditRefusal, getResultEntryRefusal } from '../statusRules';

function listFields(database, sample) {
  return sample.analysisCodes.flatMap(analysisCode => {
    const analysis = findAnalysis(database, analysisCode);
    return analysis.analytes.map(analyte => ({
      ...analyte,
      analysisCode,
      analysisName: analysis.name,
      analyteCode: analyte.code,
      analyteName: analyte.name,
      referenceText: '',
      result: sample.results.find(result =>
        isSameField(result, { analysisCode, analyteCode: analyte.code }),
      ),
    }));
  });
}

function isSameField(first, second) {
  return (
    first.analysisCode === second.analysisCode &&
    first.analyteCode === second.analyteCode
  );
}

function buildResult(field, entry) {
  const numericValue = Number(entry.value);
  const band = field.bands.find(
    ({ low, high }) =>
      numericValue >= (low ?? -Infinity) && numericValue <= (high ?? Infinity),
  );
  return {
    ...field,
    ...entry,
    numericValue,
    flag: band?.flag,
    provisional: true,
    version: randomUUID(),
    enteredAt: getTimestamp(),
  };
}

export function saveResults(context) {
  const order = getOrder(context);
  throwIfRefused('order_not_editable', getEditRefusal(order));
  return context.body.entries.map(entry => {
    const { sample } = getSample(context.database, entry.sampleId);
    throwIfRefused('sample_not_editable', getResultEntryRefusal(sample));
    const fields = listFields(context.database, sample);
    const field = fields.find(item => isSameField(item, entry));
    const result = buildResult(requireFound(field, 'analyte'), entry);
    sample.results = sample.results
      .filter(item => item !== field.result)
      .concat(result);
    sample.status = 'processing';
    return result;
  });
}

function getSample(database, id) {
  const matches = database.orders.flatMap(order =>
    order.samples.map(sample => ({ order, sample })),
  );
  return requireFound(
    matches.find(({ sample }) => sample.id === id),
    'sample',
  );
}

export function getSampleSheet({ database, id }) {
  const { order, sample } = getSample(database, id);
  const fields = listFields(database, sample);
  const emptyFields = fields.filter(field => field.isRequired && !field.result);
  return {
    orderId: order.id,
    sample,
    fields,
    missingValueCount: emptyFields.length,
    editRefusal: getEditRefusal(order) ?? getResultEntryRefusal(sample),
  };
}

export function finaliseSample(context) {
  const { order, sample } = getSample(context.database, context.id);
  const { editRefusal, missingValueCount } = getSampleSheet(context);
  throwIfRefused('order_not_editable', getEditRefusal(order));
  throwIfRefused(
    'sample_not_finalisable',
    editRefusal ?? (missingValueCount > 0 ? 'A value is missing.' : null),
  );
  sample.status = 'final';
  return getSampleSheet(context);
}

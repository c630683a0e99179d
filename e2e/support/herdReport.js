import { TEST_LOGINS } from './accounts';
import { signIn } from './api';
import { buildSamples, createOrder, publishReport } from './orders';

/** Publishes a single-analyte report with one sample for each of `values`. */
export async function publishHerdReport(
  client,
  {
    values,
    analysisCode = 'MAP-AB',
    analyteCode = 'RATIO',
    sampleType = 'serum',
    comments,
  },
) {
  const order = await createOrder(client, {
    status: 'in_progress',
    samples: buildSamples(values.length, {
      analysisCodes: [analysisCode],
      sampleType,
    }),
  });
  const { api } = await signIn(TEST_LOGINS.lab);
  await api.put(`/lab/orders/${order.id}/results`, {
    entries: order.samples.map((sample, index) => ({
      sampleId: sample.id,
      analysisCode,
      analyteCode,
      version: null,
      value: values[index],
    })),
  });
  await api.post(`/lab/orders/${order.id}/finalise`);
  await publishReport(order, comments);
  return order;
}

import { getOrder, getTimestamp } from '../database';
import { Refusal, throwIfRefused } from '../responses';
import {
  getPublishRefusal,
  getReceiveRefusal,
  recordEvent,
} from '../statusRules';
import { buildLabOrderView } from '../views';
import { finaliseSample, getSampleSheet, saveResults } from './results';

function lookUpCode(context) {
  const hasCode = item => item.code === context.params.code.toUpperCase();
  const order = context.database.orders.find(
    item => hasCode(item) || item.samples.some(hasCode),
  );
  if (!order) {
    throw new Refusal(404, 'unknown_code', 'Unknown code');
  }
  return {
    order: buildLabOrderView(context, order),
    sampleId: order.samples.find(hasCode)?.id,
  };
}

function receiveSamples(context) {
  const order = getOrder(context);
  const newSamples = order.samples.filter(
    sample => context.body.sampleIds.includes(sample.id) && !sample.receivedAt,
  );
  for (const sample of newSamples) {
    throwIfRefused('order_not_receivable', getReceiveRefusal(order));
    if (order.status === 'pending') {
      recordEvent(order, 'started', context.user);
    }
    sample.status = 'received';
    sample.receivedAt = getTimestamp();
  }
  return {
    order: buildLabOrderView(context, order),
    receivedSampleIds: newSamples.map(sample => sample.id),
  };
}

function publishReport(context) {
  const order = getOrder(context);
  throwIfRefused('report_not_publishable', getPublishRefusal(order));
  order.report.publishedAt = getTimestamp();
  order.report.isShared ||= Boolean(context.database.link?.autoShare);
  recordEvent(order, 'published', context.user);
  return buildLabOrderView(context, order);
}

export const LAB_ROUTES = {
  'GET /lab/lookup': lookUpCode,
  'GET /lab/orders/{id}': context =>
    buildLabOrderView(context, getOrder(context)),
  'POST /lab/orders/{id}/receive': receiveSamples,
  'GET /lab/samples/{id}': getSampleSheet,
  'PUT /lab/orders/{id}/results': saveResults,
  'POST /lab/samples/{id}/finalise': finaliseSample,
  'POST /lab/orders/{id}/publish': publishReport,
};

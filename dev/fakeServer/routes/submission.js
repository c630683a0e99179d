import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { FARM } from '../../testing/accountFixtures';
import { findAnalysis, getTimestamp, isBusinessVisible } from '../database';
import { buildFieldRefusal, Refusal, requireFound } from '../responses';
import { recordEvent } from '../statusRules';
import { buildOrderView } from '../views';

export function getDispatchOptions() {
  return {
    earliestDate: format(new Date(), 'yyyy-MM-dd'),
    latestDate: format(addDays(new Date(), 30), 'yyyy-MM-dd'),
    labName: 'Zebu Lab',
    labAddress: '1 Example Road',
  };
}

function validateOrder(database, { farmId, dispatchDate, samples }) {
  requireFound(farmId === FARM.id, 'farm');
  const { earliestDate, latestDate } = getDispatchOptions();
  if (dispatchDate < earliestDate || dispatchDate > latestDate) {
    throw buildFieldRefusal('dispatchDate', 'Choose a date within 30 days.');
  }
  samples.forEach(({ analysisCodes }, index) => {
    if (!analysisCodes.every(code => findAnalysis(database, code)?.active)) {
      const path = `samples.${index}.analysisCodes`;
      throw buildFieldRefusal(path, 'The lab no longer offers this analysis.');
    }
  });
}

function createOrder({ database, user, body }) {
  validateOrder(database, body);
  const serialNumber = String(database.orders.length + 1).padStart(6, '0');
  const code = `ZL-${new Date().getFullYear()}-${serialNumber}`;
  const order = {
    ...body,
    id: randomUUID(),
    code,
    status: user.role === 'vet' ? 'awaiting_approval' : 'pending',
    createdBy: user,
    createdAt: getTimestamp(),
    timeline: [],
    report: { id: randomUUID(), comments: '', isShared: false },
    samples: body.samples.map((sample, index) => ({
      ...sample,
      id: randomUUID(),
      index: index + 1,
      code: `${code}-S${index + 1}`,
      status: 'expected',
      results: [],
    })),
  };
  recordEvent(order, 'created', user);
  database.orders.unshift(order);
  return order;
}

export function submitOrder(context) {
  const { database, user, body } = context;
  if (!isBusinessVisible(database, user)) {
    const reason = 'You are not linked to this business.';
    throw new Refusal(403, 'link_not_active', reason);
  }
  const submittedOrder = database.orders.find(
    order => order.idempotencyKey === body.idempotencyKey,
  );
  return buildOrderView(context, submittedOrder ?? createOrder(context));
}

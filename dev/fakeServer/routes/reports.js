import { VET } from '../../testing/accountFixtures';
import { listReadableOrders, listVisibleOrders } from '../database';
import { Refusal, requireFound } from '../responses';
import { buildReportView } from '../views';

function getReportOrder(
  { database, user, id },
  listOrders = listReadableOrders,
) {
  const orders = listOrders(database, user);
  return requireFound(
    orders.find(order => order.report.id === id),
    'report',
  );
}

function listShares(context) {
  const { isShared, publishedAt } = getReportOrder(
    context,
    listVisibleOrders,
  ).report;
  const share = {
    vetUserId: VET.id,
    vetName: VET.displayName,
    isShared,
    isAutoShared: !publishedAt && Boolean(context.database.link?.autoShare),
  };
  return { items: context.database.link ? [share] : [] };
}

function setShare(context) {
  const { report } = getReportOrder(context, listVisibleOrders);
  const { vetUserId, isShared } = context.body;
  if (context.database.link && vetUserId === VET.id) {
    report.isShared = isShared;
  } else if (isShared) {
    const reason = 'This veterinarian is not linked to your business.';
    throw new Refusal(409, 'link_not_active', reason);
  }
}

export const REPORT_ROUTES = {
  'GET /reports': context => ({
    items: listReadableOrders(context.database, context.user).map(order =>
      buildReportView(context, order),
    ),
  }),
  'GET /reports/{id}': context =>
    buildReportView(context, getReportOrder(context)),
  // Only the signature is PDF: no viewer renders this body.
  'GET /reports/{id}/pdf': context =>
    `%PDF-1.4\n% ${getReportOrder(context).code}\n%%EOF`,
  'GET /reports/{id}/shares': listShares,
  'PUT /reports/{id}/shares': setShare,
};

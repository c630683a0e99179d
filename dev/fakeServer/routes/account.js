// The reads that the app makes when it starts.
import { BUSINESS, FARM } from '../../testing/accountFixtures';
import { ACTIVE_LINK } from '../../testing/vetLinkFixtures';
import {
  isBusinessVisible,
  listReadableOrders,
  listVisibleOrders,
} from '../database';
import { buildReportView } from '../views';

function getHomeSummary(context) {
  const { database, user } = context;
  const orders = listVisibleOrders(database, user);
  const countOrders = (...statuses) =>
    orders.filter(order => statuses.includes(order.status)).length;
  return {
    counts: {
      pending: countOrders('awaiting_approval', 'pending'),
      inProgress: countOrders('in_progress'),
      delivered: countOrders('delivered'),
      awaitingApproval: countOrders('awaiting_approval'),
      total: orders.length,
    },
    latestReports: listReadableOrders(database, user).map(order =>
      buildReportView(context, order),
    ),
  };
}

export const ACCOUNT_ROUTES = {
  'GET /me': ({ user }) => user,
  'GET /businesses': ({ database, user }) => ({
    items: isBusinessVisible(database, user) ? [BUSINESS] : [],
  }),
  'GET /farms': ({ database, user }) => ({
    items: isBusinessVisible(database, user) ? [FARM] : [],
  }),
  'GET /vet-links': ({ database: { link } }) => ({
    items: link ? [{ ...ACTIVE_LINK, ...link }] : [],
  }),
  'GET /home': getHomeSummary,
  'GET /notifications/unread-count': () => ({ count: 0 }),
};

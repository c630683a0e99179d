import { randomUUID } from 'node:crypto';
import seedCatalogue from '../seed/catalogue.json';
import { requireFound, throwIfRefused } from './responses';

export function createDatabase(link) {
  const analysis = seedCatalogue.analyses.find(({ code }) => code === 'BVD-AB');
  return {
    link,
    analyses: [{ ...analysis, active: true, version: randomUUID() }],
    /** Newest first. Each order holds its samples and its report. */
    orders: [],
    /** The most recently created or published item is first. */
    newsItems: [],
  };
}

export function getTimestamp() {
  return new Date().toISOString();
}

export function findAnalysis(database, code) {
  return database.analyses.find(analysis => analysis.code === code);
}

export function isBusinessVisible(database, user) {
  return user.role !== 'vet' || database.link !== null;
}

export function listVisibleOrders(database, user) {
  return isBusinessVisible(database, user) ? database.orders : [];
}

export function getOrder({ database, user, id }) {
  const orders = listVisibleOrders(database, user);
  return requireFound(
    orders.find(order => order.id === id),
    'order',
  );
}

/** Publication turns auto-sharing into a share, which the client can remove. */
export function hasResultAccess(database, user, { report }) {
  const isAutoShared = !report.publishedAt && Boolean(database.link?.autoShare);
  return user.role !== 'vet' || report.isShared || isAutoShared;
}

/** Returns the orders whose published report `user` may read. */
export function listReadableOrders(database, user) {
  return listVisibleOrders(database, user).filter(
    order => order.report.publishedAt && hasResultAccess(database, user, order),
  );
}

/** Applies `changes` to an analysis or a news item. A stale `version` is refused with `errorCode`. */
export function updateVersioned(record, { version, ...changes }, errorCode) {
  const isStale = version && version !== record.version;
  throwIfRefused(errorCode, isStale && 'A colleague has changed this.');
  return Object.assign(record, changes, { version: randomUUID() });
}

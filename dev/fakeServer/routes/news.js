import { randomUUID } from 'node:crypto';
import { getTimestamp, updateVersioned } from '../database';
import { buildFieldRefusal, requireFound } from '../responses';

function listPublishedItems(database) {
  return database.newsItems.filter(item => item.publishedAt);
}

function getItem(items, id) {
  return requireFound(
    items.find(item => item.id === id),
    'article',
  );
}

function createDraft({ database, body }) {
  const item = {
    ...body,
    id: randomUUID(),
    version: randomUUID(),
    createdAt: getTimestamp(),
  };
  database.newsItems.unshift(item);
  return item;
}

function publishItem({ database, id }) {
  const item = getItem(database.newsItems, id);
  if (!item.body) {
    throw buildFieldRefusal('body', 'A published item needs some text.');
  }
  if (!item.publishedAt) {
    item.publishedAt = getTimestamp();
    database.newsItems = [
      item,
      ...database.newsItems.filter(other => other !== item),
    ];
  }
  return item;
}

export const NEWS_ROUTES = {
  'GET /news': ({ database }) => ({ items: listPublishedItems(database) }),
  'GET /news/{id}': ({ database, id }) =>
    getItem(listPublishedItems(database), id),
  'GET /lab/news': ({ database }) => ({ items: database.newsItems }),
  'POST /lab/news': createDraft,
  'GET /lab/news/{id}': ({ database, id }) => getItem(database.newsItems, id),
  'PUT /lab/news/{id}': ({ database, id, body }) =>
    updateVersioned(getItem(database.newsItems, id), body, 'news_item_changed'),
  'POST /lab/news/{id}/publish': publishItem,
  'POST /lab/news/{id}/unpublish': ({ database, id }) =>
    Object.assign(getItem(database.newsItems, id), { publishedAt: null }),
};

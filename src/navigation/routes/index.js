import { accountRoutes } from './accountRoutes';
import { catalogueRoutes } from './catalogueRoutes';
import { custodyRoutes } from './custodyRoutes';
import { historyRoutes } from './historyRoutes';
import { homeRoutes } from './homeRoutes';
import { labRoutes } from './labRoutes';
import { manageRoutes } from './manageRoutes';
import { newOrderRoutes } from './newOrderRoutes';
import { newsRoutes } from './newsRoutes';
import { notificationRoutes } from './notificationRoutes';
import { orderRoutes } from './orderRoutes';
import { passkeyRoutes } from './passkeyRoutes';
import { reportRoutes } from './reportRoutes';
import { resultImportRoutes } from './resultImportRoutes';
import { searchRoutes } from './searchRoutes';
import { staffRoutes } from './staffRoutes';

/**
 * @typedef {object} Route
 * @property {string} name Unique among the routes of a role. It is also a tab's label.
 * @property {import('react').ComponentType} component
 * @property {string[]} roles Roles that get the route, from `../roles`.
 * @property {import('react').ComponentType} [icon] Lucide icon of a tab.
 * @property {object} [options] Navigator options of the screen.
 */

/**
 * `screens` are pushed over the tabs, which are the stack route `Tabs`.
 *
 * @typedef {{ tabs: Route[], screens: Route[] }} AreaRoutes
 */

// Tabs appear in this order.
const AREAS = [
  homeRoutes,
  labRoutes,
  resultImportRoutes,
  orderRoutes,
  newOrderRoutes,
  reportRoutes,
  historyRoutes,
  searchRoutes,
  custodyRoutes,
  notificationRoutes,
  newsRoutes,
  manageRoutes,
  catalogueRoutes,
  staffRoutes,
  passkeyRoutes,
  accountRoutes,
];

/** @returns {AreaRoutes} */
export function getRoutesForRole(role) {
  const isAllowed = route => route.roles.includes(role);
  return {
    tabs: AREAS.flatMap(area => area.tabs).filter(isAllowed),
    screens: AREAS.flatMap(area => area.screens).filter(isAllowed),
  };
}

/** @type {import('./index').AreaRoutes} */
export const historyRoutes = { tabs: [], screens: [] };

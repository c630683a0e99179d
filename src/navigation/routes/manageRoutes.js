/** @type {import('./index').AreaRoutes} */
export const manageRoutes = { tabs: [], screens: [] };

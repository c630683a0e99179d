/** @type {import('./index').AreaRoutes} */
export const catalogueRoutes = { tabs: [], screens: [] };

/** @type {import('./index').AreaRoutes} */
export const newsRoutes = { tabs: [], screens: [] };

/** @type {import('./index').AreaRoutes} */
export const searchRoutes = { tabs: [], screens: [] };

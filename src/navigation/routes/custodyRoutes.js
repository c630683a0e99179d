/** @type {import('./index').AreaRoutes} */
export const custodyRoutes = { tabs: [], screens: [] };

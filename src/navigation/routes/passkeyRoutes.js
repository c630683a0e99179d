/** @type {import('./index').AreaRoutes} */
export const passkeyRoutes = { tabs: [], screens: [] };

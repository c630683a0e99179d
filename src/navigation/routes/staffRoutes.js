/** @type {import('./index').AreaRoutes} */
export const staffRoutes = { tabs: [], screens: [] };

/** @type {import('./index').AreaRoutes} */
export const resultImportRoutes = { tabs: [], screens: [] };

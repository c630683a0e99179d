/** @type {import('./index').AreaRoutes} */
export const labRoutes = {
  tabs: [],
  screens: [],
};

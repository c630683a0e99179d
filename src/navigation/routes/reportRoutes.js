/** @type {import('./index').AreaRoutes} */
export const reportRoutes = {
  tabs: [],
  screens: [],
};

/** @type {import('./index').AreaRoutes} */
export const orderRoutes = {
  tabs: [],
  screens: [],
};

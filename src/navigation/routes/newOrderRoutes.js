/** @type {import('./index').AreaRoutes} */
export const newOrderRoutes = {
  tabs: [],
  screens: [],
};

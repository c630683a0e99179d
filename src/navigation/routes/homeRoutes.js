/** @type {import('./index').AreaRoutes} */
export const homeRoutes = {
  tabs: [],
  screens: [],
};

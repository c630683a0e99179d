export const CATALOGUE_ROUTES = {
  'GET /catalogue': ({ database }) => ({
    items: database.analyses.filter(analysis => analysis.active),
  }),
};

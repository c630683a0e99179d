import { ImportResultsScreen } from '../../screens/ImportResults/ImportResultsScreen';
import { LAB_ROLES } from '../roles';

/** @type {import('./index').AreaRoutes} */
export const resultImportRoutes = {
  tabs: [],
  screens: [
    { name: 'ImportResults', component: ImportResultsScreen, roles: LAB_ROLES },
  ],
};

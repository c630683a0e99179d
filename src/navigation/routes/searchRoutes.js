import { LabSearchScreen } from '../../screens/Search/LabSearchScreen';
import { LAB_ROLES } from '../roles';

/** @type {import('./index').AreaRoutes} */
export const searchRoutes = {
  tabs: [],
  screens: [
    { name: 'LabSearch', component: LabSearchScreen, roles: LAB_ROLES },
  ],
};

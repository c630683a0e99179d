import { CustodyScreen } from '../../screens/Custody/CustodyScreen';
import { ALL_ROLES } from '../roles';

/** @type {import('./index').AreaRoutes} */
export const custodyRoutes = {
  tabs: [],
  screens: [{ name: 'Custody', component: CustodyScreen, roles: ALL_ROLES }],
};

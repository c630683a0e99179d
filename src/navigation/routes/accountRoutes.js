import User from 'lucide-react-native/icons/user';
import { BusinessFormScreen } from '../../screens/Business/BusinessFormScreen';
import { BusinessScreen } from '../../screens/Business/BusinessScreen';
import { FarmFormScreen } from '../../screens/Business/FarmFormScreen';
import { ProfileScreen } from '../../screens/Profile/ProfileScreen';
import { ALL_ROLES, CLIENT_ROLES } from '../roles';

/** @type {import('./index').AreaRoutes} */
export const accountRoutes = {
  tabs: [
    { name: 'Profile', component: ProfileScreen, icon: User, roles: ALL_ROLES },
  ],
  screens: [
    { name: 'Business', component: BusinessScreen, roles: CLIENT_ROLES },
    {
      name: 'BusinessForm',
      component: BusinessFormScreen,
      roles: CLIENT_ROLES,
    },
    { name: 'FarmForm', component: FarmFormScreen, roles: CLIENT_ROLES },
  ],
};

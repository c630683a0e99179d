import User from 'lucide-react-native/icons/user';
import { BusinessFormScreen } from '../../screens/Business/BusinessFormScreen';
import { BusinessScreen } from '../../screens/Business/BusinessScreen';
import { FarmFormScreen } from '../../screens/Business/FarmFormScreen';
import { BusinessesScreen } from '../../screens/Businesses/BusinessesScreen';
import { DeleteAccountScreen } from '../../screens/Profile/DeleteAccountScreen';
import { EditNameScreen } from '../../screens/Profile/EditNameScreen';
import { ProfileScreen } from '../../screens/Profile/ProfileScreen';
import { VeterinariansScreen } from '../../screens/Veterinarians/VeterinariansScreen';
import { ALL_ROLES, CLIENT_ROLES, VET_ROLES } from '../roles';

/** @type {import('./index').AreaRoutes} */
export const accountRoutes = {
  tabs: [
    { name: 'Profile', component: ProfileScreen, icon: User, roles: ALL_ROLES },
  ],
  screens: [
    { name: 'EditName', component: EditNameScreen, roles: ALL_ROLES },
    { name: 'DeleteAccount', component: DeleteAccountScreen, roles: ALL_ROLES },
    { name: 'Business', component: BusinessScreen, roles: CLIENT_ROLES },
    {
      name: 'BusinessForm',
      component: BusinessFormScreen,
      roles: CLIENT_ROLES,
    },
    { name: 'FarmForm', component: FarmFormScreen, roles: CLIENT_ROLES },
    {
      name: 'Veterinarians',
      component: VeterinariansScreen,
      roles: CLIENT_ROLES,
    },
    { name: 'Businesses', component: BusinessesScreen, roles: VET_ROLES },
  ],
};

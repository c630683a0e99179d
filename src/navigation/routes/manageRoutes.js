import Settings from 'lucide-react-native/icons/settings';
import { ManageScreen } from '../../screens/Manage/ManageScreen';
import { LAB_ROLES } from '../roles';

/** @type {import('./index').AreaRoutes} */
export const manageRoutes = {
  tabs: [
    {
      name: 'Manage',
      component: ManageScreen,
      icon: Settings,
      roles: LAB_ROLES,
    },
  ],
  screens: [],
};

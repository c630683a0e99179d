import House from 'lucide-react-native/icons/house';
import { HomeScreen } from '../../screens/Home/HomeScreen';
import { CUSTOMER_ROLES } from '../roles';

/** @type {import('./index').AreaRoutes} */
export const homeRoutes = {
  tabs: [
    { name: 'Home', component: HomeScreen, icon: House, roles: CUSTOMER_ROLES },
  ],
  screens: [],
};

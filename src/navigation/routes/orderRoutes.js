import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { OrderDetailScreen } from '../../screens/OrderDetail/OrderDetailScreen';
import { OrdersScreen } from '../../screens/Orders/OrdersScreen';
import { CUSTOMER_ROLES } from '../roles';

/** @type {import('./index').AreaRoutes} */
export const orderRoutes = {
  tabs: [
    {
      name: 'Orders',
      component: OrdersScreen,
      icon: ClipboardList,
      roles: CUSTOMER_ROLES,
    },
  ],
  screens: [
    {
      name: 'OrderDetail',
      component: OrderDetailScreen,
      roles: CUSTOMER_ROLES,
    },
  ],
};

import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { ApprovalsScreen } from '../../screens/Approvals/ApprovalsScreen';
import { OrderDetailScreen } from '../../screens/OrderDetail/OrderDetailScreen';
import { OrdersScreen } from '../../screens/Orders/OrdersScreen';
import { CLIENT_ROLES, CUSTOMER_ROLES } from '../roles';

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
    { name: 'Approvals', component: ApprovalsScreen, roles: CLIENT_ROLES },
    {
      name: 'OrderDetail',
      component: OrderDetailScreen,
      roles: CUSTOMER_ROLES,
    },
  ],
};

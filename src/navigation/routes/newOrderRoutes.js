import { NewOrderScreen } from '../../screens/NewOrder/NewOrderScreen';
import { OrderSentScreen } from '../../screens/NewOrder/OrderSentScreen';
import { CUSTOMER_ROLES } from '../roles';

/** @type {import('./index').AreaRoutes} */
export const newOrderRoutes = {
  tabs: [],
  screens: [
    {
      name: 'NewOrder',
      component: NewOrderScreen,
      roles: CUSTOMER_ROLES,
      options: { gestureEnabled: false },
    },
    { name: 'OrderSent', component: OrderSentScreen, roles: CUSTOMER_ROLES },
  ],
};

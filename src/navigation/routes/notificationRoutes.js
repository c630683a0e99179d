import { NotificationsScreen } from '../../screens/Notifications/NotificationsScreen';
import { CUSTOMER_ROLES } from '../roles';

/** @type {import('./index').AreaRoutes} */
export const notificationRoutes = {
  tabs: [],
  screens: [
    {
      name: 'Notifications',
      component: NotificationsScreen,
      roles: CUSTOMER_ROLES,
    },
  ],
};

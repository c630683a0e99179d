import { AddStaffScreen } from '../../screens/Staff/AddStaffScreen';
import { StaffScreen } from '../../screens/Staff/StaffScreen';
import { LAB_ROLES } from '../roles';

/** @type {import('./index').AreaRoutes} */
export const staffRoutes = {
  tabs: [],
  screens: [
    { name: 'Staff', component: StaffScreen, roles: LAB_ROLES },
    { name: 'AddStaff', component: AddStaffScreen, roles: LAB_ROLES },
  ],
};

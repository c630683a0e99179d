import { PasskeysScreen } from '../../screens/Passkeys/PasskeysScreen';
import { ALL_ROLES } from '../roles';

/** @type {import('./index').AreaRoutes} */
export const passkeyRoutes = {
  tabs: [],
  screens: [{ name: 'Passkeys', component: PasskeysScreen, roles: ALL_ROLES }],
};

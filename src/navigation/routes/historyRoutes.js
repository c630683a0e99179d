import { AnimalHistoryScreen } from '../../screens/History/AnimalHistoryScreen';
import { FarmTrendScreen } from '../../screens/History/FarmTrendScreen';
import { ALL_ROLES } from '../roles';

/** @type {import('./index').AreaRoutes} */
export const historyRoutes = {
  tabs: [],
  screens: [
    { name: 'AnimalHistory', component: AnimalHistoryScreen, roles: ALL_ROLES },
    { name: 'FarmTrend', component: FarmTrendScreen, roles: ALL_ROLES },
  ],
};

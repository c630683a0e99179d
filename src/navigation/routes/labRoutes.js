import FlaskConical from 'lucide-react-native/icons/flask-conical';
import House from 'lucide-react-native/icons/house';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { EnterByAnalyteScreen } from '../../screens/EnterByAnalyte/EnterByAnalyteScreen';
import { EnterResultsScreen } from '../../screens/EnterResults/EnterResultsScreen';
import { LabHomeScreen } from '../../screens/LabHome/LabHomeScreen';
import { LabOrderScreen } from '../../screens/LabOrder/LabOrderScreen';
import { ReceiveScreen } from '../../screens/Receive/ReceiveScreen';
import { AnalysisOrdersScreen } from '../../screens/Worklist/AnalysisOrdersScreen';
import { WorklistScreen } from '../../screens/Worklist/WorklistScreen';
import { LAB_ROLES } from '../roles';

/** @type {import('./index').AreaRoutes} */
export const labRoutes = {
  tabs: [
    { name: 'Home', component: LabHomeScreen, icon: House, roles: LAB_ROLES },
    {
      name: 'Receive',
      component: ReceiveScreen,
      icon: ScanLine,
      roles: LAB_ROLES,
    },
    {
      name: 'Worklist',
      component: WorklistScreen,
      icon: FlaskConical,
      roles: LAB_ROLES,
    },
  ],
  screens: [
    {
      name: 'AnalysisOrders',
      component: AnalysisOrdersScreen,
      roles: LAB_ROLES,
    },
    { name: 'LabOrder', component: LabOrderScreen, roles: LAB_ROLES },
    { name: 'EnterResults', component: EnterResultsScreen, roles: LAB_ROLES },
    {
      name: 'EnterByAnalyte',
      component: EnterByAnalyteScreen,
      roles: LAB_ROLES,
    },
  ],
};

import { AnalysisEditorScreen } from '../../screens/Catalogue/AnalysisEditorScreen';
import { CatalogueScreen } from '../../screens/Catalogue/CatalogueScreen';
import { LAB_ROLES } from '../roles';

/** @type {import('./index').AreaRoutes} */
export const catalogueRoutes = {
  tabs: [],
  screens: [
    { name: 'Catalogue', component: CatalogueScreen, roles: LAB_ROLES },
    {
      name: 'AnalysisEditor',
      component: AnalysisEditorScreen,
      roles: LAB_ROLES,
    },
  ],
};

import Newspaper from 'lucide-react-native/icons/newspaper';
import { NewsArticleScreen } from '../../screens/News/NewsArticleScreen';
import { NewsScreen } from '../../screens/News/NewsScreen';
import { NewsAdminScreen } from '../../screens/NewsAdmin/NewsAdminScreen';
import { NewsEditorScreen } from '../../screens/NewsAdmin/NewsEditorScreen';
import { ALL_ROLES, CUSTOMER_ROLES, LAB_ROLES } from '../roles';

/** @type {import('./index').AreaRoutes} */
export const newsRoutes = {
  tabs: [
    {
      name: 'News',
      component: NewsScreen,
      icon: Newspaper,
      roles: CUSTOMER_ROLES,
    },
  ],
  screens: [
    { name: 'NewsArticle', component: NewsArticleScreen, roles: ALL_ROLES },
    { name: 'NewsAdmin', component: NewsAdminScreen, roles: LAB_ROLES },
    { name: 'NewsEditor', component: NewsEditorScreen, roles: LAB_ROLES },
  ],
};

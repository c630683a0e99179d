import Newspaper from 'lucide-react-native/icons/newspaper';
import { NewsArticleScreen } from '../../screens/News/NewsArticleScreen';
import { NewsScreen } from '../../screens/News/NewsScreen';
import { ALL_ROLES, CUSTOMER_ROLES } from '../roles';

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
  ],
};

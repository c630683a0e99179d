import FileText from 'lucide-react-native/icons/file-text';
import { ReportChangesScreen } from '../../screens/Amendment/ReportChangesScreen';
import { ReportRevisionScreen } from '../../screens/Amendment/ReportRevisionScreen';
import { AttachmentImageScreen } from '../../screens/Attachment/AttachmentImageScreen';
import { DocumentScreen } from '../../screens/Document/DocumentScreen';
import { PublishScreen } from '../../screens/Publish/PublishScreen';
import { ReportPreviewScreen } from '../../screens/Publish/ReportPreviewScreen';
import { ReportScreen } from '../../screens/Report/ReportScreen';
import { ReportsScreen } from '../../screens/Reports/ReportsScreen';
import { ALL_ROLES, CUSTOMER_ROLES, LAB_ROLES } from '../roles';

/** @type {import('./index').AreaRoutes} */
export const reportRoutes = {
  tabs: [
    {
      name: 'Reports',
      component: ReportsScreen,
      icon: FileText,
      roles: CUSTOMER_ROLES,
    },
  ],
  screens: [
    { name: 'Report', component: ReportScreen, roles: ALL_ROLES },
    { name: 'ReportChanges', component: ReportChangesScreen, roles: ALL_ROLES },
    {
      name: 'ReportRevision',
      component: ReportRevisionScreen,
      roles: ALL_ROLES,
    },
    { name: 'Document', component: DocumentScreen, roles: ALL_ROLES },
    {
      name: 'AttachmentImage',
      component: AttachmentImageScreen,
      roles: ALL_ROLES,
    },
    { name: 'Publish', component: PublishScreen, roles: LAB_ROLES },
    { name: 'ReportPreview', component: ReportPreviewScreen, roles: LAB_ROLES },
  ],
};

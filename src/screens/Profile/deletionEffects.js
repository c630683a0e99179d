import Archive from 'lucide-react-native/icons/archive';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eraser from 'lucide-react-native/icons/eraser';

const ERASED = { title: 'What is erased', icon: Eraser, iconTone: 'red' };
const CANCELLED = {
  title: 'What is cancelled',
  icon: CircleX,
  iconTone: 'amber',
};
const KEPT = { title: 'What the lab keeps', icon: Archive };

/** ListRow props by role. */
export const DELETION_EFFECTS = {
  client: [
    {
      ...ERASED,
      subtitle:
        'Your name, e-mail address, passkeys, notifications and links to veterinarians. They lose access to your orders and reports.',
    },
    {
      ...CANCELLED,
      subtitle:
        'Your pending orders. You cannot delete your account while an order is in progress.',
    },
    {
      ...KEPT,
      subtitle:
        'Your orders and reports as they were issued, with the business and farm details. Download any report that you need first.',
    },
  ],
  vet: [
    {
      ...ERASED,
      subtitle:
        'Your name, e-mail address, passkeys, notifications, invitations and links to businesses.',
    },
    {
      ...CANCELLED,
      subtitle: 'Orders of yours that the client has not approved yet.',
    },
    {
      ...KEPT,
      subtitle:
        'The orders that you placed, and their reports as they were issued. Your clients still see them.',
    },
  ],
  lab: [
    {
      ...ERASED,
      subtitle:
        'Your name, e-mail address and passkeys. The lab’s last active account cannot be deleted.',
    },
    {
      ...KEPT,
      subtitle:
        'All orders and results, and the reports as they were issued, including those that you published.',
    },
  ],
};

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { formatDateTime } from '../../utils/dates';
import { formatRole } from '../../utils/labels';
import { joinDetails } from '../../utils/text';

const STEPS_BY_TYPE = {
  created: { label: 'Ordered', icon: ClipboardList },
  approved: { label: 'Approved', icon: Check },
  rejected: { label: 'Rejected', icon: X, tone: 'red' },
  cancelled: { label: 'Cancelled', icon: X, tone: 'muted' },
  samples_received: { label: 'Received at the lab', icon: PackageCheck },
  receipt_undone: { label: 'Receipt undone', icon: Undo2, tone: 'amber' },
  sample_corrected: { label: 'Details corrected', icon: Pencil, tone: 'amber' },
  results_entered: { label: 'Results entered', icon: FlaskConical },
  samples_finalised: { label: 'Finalised', icon: BadgeCheck },
  sample_not_tested: { label: 'Not tested', icon: Ban, tone: 'amber' },
  sample_reopened: { label: 'Reopened', icon: Undo2, tone: 'amber' },
  published: { label: 'Report published', icon: FileText },
  amendment_started: {
    label: 'Amendment started',
    icon: Pencil,
    tone: 'amber',
  },
  amendment_discarded: { label: 'Amendment discarded', icon: X, tone: 'muted' },
};

/** @param {import('../../api/generated/schemas').CustodyEvent[]} events */
export function buildCustodySteps(events) {
  const publicationIndex = events.findIndex(({ type }) => type === 'published');
  return events.map((event, index) => ({
    ...STEPS_BY_TYPE[event.type],
    ...(event.type === 'published' &&
      index > publicationIndex && { label: 'Amended report published' }),
    actor: joinDetails(event.actorName, formatRole(event.actorRole)),
    time: formatDateTime(event.createdAt),
    note:
      event.entryCount > 1
        ? `Saved ${event.entryCount} times, last on ${formatDateTime(event.lastEntryAt)}`
        : null,
    reason: event.reason,
  }));
}

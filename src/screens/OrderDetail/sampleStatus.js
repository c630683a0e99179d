import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { isOrderStopped } from '../../utils/orderStatus';

/**
 * A sample's status as customers see it: in an order in progress, every
 * unfinished sample is "Processing".
 *
 * @returns {{badge?: object, note?: string}} `badge` holds Badge props.
 */
export function describeSampleStatus(sample, orderStatus) {
  if (isOrderStopped(orderStatus)) {
    return {};
  }
  if (sample.status === 'not_tested') {
    return {
      badge: { label: 'Not tested', tone: 'muted', icon: CircleSlash },
      note: sample.notTestedReason,
    };
  }
  if (sample.results?.some(result => result.provisional)) {
    return { badge: { label: 'Provisional', tone: 'amber', icon: Hourglass } };
  }
  if (sample.status === 'final') {
    const label = orderStatus === 'delivered' ? 'Final' : 'Ready';
    return { badge: { label, tone: 'green', icon: CircleCheck } };
  }
  if (orderStatus === 'in_progress') {
    return {
      badge: { label: 'Processing', tone: 'blue' },
      note: sample.status === 'expected' ? 'Not yet received' : undefined,
    };
  }
  return { badge: { label: 'Expected', tone: 'muted' } };
}

import Lock from 'lucide-react-native/icons/lock';
import { Notice } from '../../components/Notice';

function describeHiddenResults({ status, businessName }) {
  switch (status) {
    case 'in_progress':
      return {
        message: `${businessName} has not shared this order’s results with you.`,
      };
    case 'delivered':
      return {
        title: 'Delivered, not shared',
        message: `${businessName} has not shared the report with you. You will be notified if they do.`,
      };
    default:
      return null;
  }
}

/** Tells a veterinarian why `order` shows no results. Renders nothing before testing starts. */
export function HiddenResultsNotice({ order }) {
  const texts = describeHiddenResults(order);
  return texts && <Notice tone="muted" icon={Lock} {...texts} />;
}

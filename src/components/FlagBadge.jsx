import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { FLAG_TONES } from '../theme/tones';
import { formatFlag } from '../utils/labels';
import { Badge } from './Badge';

const FLAG_ICONS = {
  normal: Check,
  low: ArrowDown,
  high: ArrowUp,
  positive: Plus,
  negative: Minus,
  inconclusive: CircleQuestionMark,
};

/** @param {{flag: 'normal'|'low'|'high'|'positive'|'negative'|'inconclusive'|null}} props A null flag renders nothing. */
export function FlagBadge({ flag, style }) {
  if (!flag) {
    return null;
  }
  return (
    <Badge
      label={formatFlag(flag)}
      tone={FLAG_TONES[flag]}
      icon={FLAG_ICONS[flag]}
      style={style}
    />
  );
}

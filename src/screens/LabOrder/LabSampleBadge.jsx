import { Badge } from '../../components/Badge';
import { formatEnumValue } from '../../utils/labels';

const SAMPLE_STATUS_TONES = {
  expected: 'amber',
  received: 'muted',
  processing: 'blue',
  final: 'green',
  not_tested: 'red',
};

/** @param {{status: keyof typeof SAMPLE_STATUS_TONES}} props */
export function LabSampleBadge({ status }) {
  return (
    <Badge label={formatEnumValue(status)} tone={SAMPLE_STATUS_TONES[status]} />
  );
}

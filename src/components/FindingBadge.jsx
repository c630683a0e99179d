import { Badge } from './Badge';

const SEVERITY_TONES = {
  abnormal: 'red',
  inconclusive: 'amber',
  normal: 'green',
  neutral: 'muted',
};

/** @param {{finding: {label: string, severity: string}}} props The server's one-line summary of a report. */
export function FindingBadge({ finding, style }) {
  return (
    <Badge
      label={finding.label}
      tone={SEVERITY_TONES[finding.severity]}
      style={style}
    />
  );
}

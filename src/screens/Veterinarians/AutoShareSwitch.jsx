import { SwitchRow } from '../../components/SwitchRow';

/** Props go to SwitchRow. */
export function AutoShareSwitch(switchProps) {
  return (
    <SwitchRow
      title="Auto-share reports"
      subtitle="When on, they get every new report, and provisional results too."
      {...switchProps}
    />
  );
}

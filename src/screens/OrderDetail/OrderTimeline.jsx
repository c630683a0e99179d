import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { buildTimelineSteps } from './timelineSteps';

const MARKERS = {
  done: { classes: 'bg-primary', icon: Check, label: 'Done' },
  current: { classes: 'border-[6px] border-blue', label: 'Current step' },
  future: { classes: 'border-2 border-outline', label: 'Not started' },
  rejected: { classes: 'bg-red', icon: X, label: 'Stopped' },
  cancelled: { classes: 'bg-muted', icon: X, label: 'Stopped' },
};

function TimelineRow({ step, nextStep }) {
  const { tw } = useTheme();
  const marker = MARKERS[step.state];
  return (
    <View accessible role="listitem" style={tw`flex-row gap-3`}>
      <View style={tw`items-center`}>
        <View
          role="img"
          aria-label={marker.label}
          style={tw.style(
            'h-5 w-5 items-center justify-center rounded-full',
            marker.classes,
          )}
        >
          {marker.icon && (
            <Icon icon={marker.icon} tone="card" size={12} strokeWidth={3} />
          )}
        </View>
        {nextStep && (
          <View
            style={tw.style(
              'w-0.5 grow',
              nextStep.state === 'future' ? 'bg-border' : 'bg-primary',
            )}
          />
        )}
      </View>
      <View style={tw.style('flex-1', nextStep && 'pb-3.5')}>
        <View
          style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}
        >
          <AppText
            weight="semibold"
            tone={step.state === 'future' ? 'muted' : 'ink'}
            style={tw`shrink text-[14px]`}
          >
            {step.label}
          </AppText>
          {Boolean(step.time) && (
            <AppText variant="caption" tone="muted">
              {step.time}
            </AppText>
          )}
        </View>
        {Boolean(step.reason) && (
          <AppText tone={step.state === 'rejected' ? 'red' : 'muted'}>
            {step.reason}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function OrderTimeline({ order, style }) {
  const steps = buildTimelineSteps(order);
  return (
    <View role="list" aria-label="Timeline" style={style}>
      {steps.map((step, index) => (
        <TimelineRow key={index} step={step} nextStep={steps[index + 1]} />
      ))}
    </View>
  );
}

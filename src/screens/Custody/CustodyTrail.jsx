import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { useTheme } from '../../context/ThemeContext';
import { buildCustodySteps } from './custodySteps';

function CustodyRow({ step, isLast }) {
  const { tw } = useTheme();
  return (
    <View accessible role="listitem" style={tw`flex-row gap-3`}>
      <View style={tw`items-center`}>
        <IconTile icon={step.icon} tone={step.tone} />
        {!isLast && <View style={tw`my-1 w-0.5 grow rounded-full bg-border`} />}
      </View>
      <View style={tw.style('flex-1', !isLast && 'pb-4')}>
        <AppText weight="semibold">{step.label}</AppText>
        <AppText variant="caption">{step.actor}</AppText>
        <AppText variant="caption" tone="muted">
          {step.time}
        </AppText>
        {Boolean(step.note) && (
          <AppText variant="caption" tone="muted">
            {step.note}
          </AppText>
        )}
        {Boolean(step.reason) && (
          <View style={tw`mt-1.5 rounded-xl bg-background px-3 py-2`}>
            <AppText variant="caption">{step.reason}</AppText>
          </View>
        )}
      </View>
    </View>
  );
}

export function CustodyTrail({ events }) {
  const steps = buildCustodySteps(events);
  return (
    <Card role="list" aria-label="Chain of custody">
      {steps.map((step, index) => (
        <CustodyRow
          key={index}
          step={step}
          isLast={index === steps.length - 1}
        />
      ))}
    </Card>
  );
}

import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SpeciesTile } from '../../components/SpeciesTile';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatRelativeDay } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';
import { DECISION_OFFLINE_NOTE } from './DecisionSheets';

/** @param {{order: object, onOpen: () => void, onDecide: (action: 'approve'|'reject') => void}} props */
export function ApprovalCard({ order, onOpen, onDecide }) {
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const buttonProps = {
    size: 'medium',
    isDisabled: isOffline,
    style: tw`grow basis-28`,
  };
  return (
    <Card
      role="group"
      aria-label={`Order ${order.code}`}
      style={tw`gap-3 py-3.5`}
    >
      <Touchable onPress={onOpen} style={tw`flex-row gap-3`}>
        <SpeciesTile species={order.species} />
        <View style={tw`flex-1 gap-0.5`}>
          <AppText weight="semibold">{order.farmName}</AppText>
          <AppText variant="caption" tone="muted" isMono>
            {order.code}
          </AppText>
          <AppText variant="caption" tone="muted">
            {joinDetails(
              formatCount(order.sampleCount, 'sample'),
              order.analyses.map(({ name }) => name).join(', '),
            )}
          </AppText>
          <AppText variant="caption" tone="muted">
            {joinDetails(
              order.createdByName,
              formatRelativeDay(order.createdAt),
            )}
          </AppText>
        </View>
        <Icon icon={ChevronRight} tone="muted" size={18} />
      </Touchable>
      <View style={tw`flex-row flex-wrap gap-3`}>
        <Button
          label="Reject"
          variant="secondary"
          onPress={() => onDecide('reject')}
          {...buttonProps}
        />
        <Button
          label="Approve"
          icon={Check}
          onPress={() => onDecide('approve')}
          {...buttonProps}
        />
      </View>
      {isOffline && (
        <AppText variant="caption" tone="muted">
          {DECISION_OFFLINE_NOTE}
        </AppText>
      )}
    </Card>
  );
}

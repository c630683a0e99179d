import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { useIsOffline } from '../../hooks/useIsOffline';
import {
  DecisionSheets,
  DECISION_OFFLINE_NOTE,
} from '../Approvals/DecisionSheets';

export function ApprovalBar({ order }) {
  const isOffline = useIsOffline();
  const [action, setAction] = useState(null);
  return (
    <>
      <ActionBar note={isOffline && DECISION_OFFLINE_NOTE}>
        <Button
          label="Reject"
          variant="secondary"
          isDisabled={isOffline}
          onPress={() => setAction('reject')}
        />
        <Button
          label="Approve"
          icon={Check}
          isDisabled={isOffline}
          onPress={() => setAction('approve')}
        />
      </ActionBar>
      <DecisionSheets
        decision={{ order, action }}
        onClose={() => setAction(null)}
      />
    </>
  );
}

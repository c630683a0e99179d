import { View } from 'react-native';
import { joinDetails } from '../utils/text';
import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';

// iOS cannot present a modal or a share sheet until the previous modal has been dismissed.
const DISMISSAL_DELAY_MS = 150;

/**
 * @typedef {object} SheetAction
 * @property {string} label
 * @property {() => void} onPress Called after the sheet has closed.
 * @property {import('react').ElementType} [icon]
 * @property {string} [subtitle] A detail, or why the action is disabled.
 * @property {boolean} [isDestructive]
 * @property {boolean} [isDisabled]
 */

/**
 * A menu. Other props go to BottomSheet.
 * @param {{actions: Array<SheetAction|false|null>, onClose: () => void}} props Falsy actions are skipped.
 */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  function handlePress(action) {
    onClose();
    setTimeout(() => action.onPress(), DISMISSAL_DELAY_MS);
  }

  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <View>
        {actions.filter(Boolean).map(action => (
          <ListRow
            key={joinDetails(action.label, action.subtitle)}
            title={action.label}
            subtitle={action.subtitle}
            icon={action.icon}
            iconTone={action.isDestructive ? 'red' : 'primary'}
            tone={action.isDestructive ? 'red' : 'ink'}
            isDisabled={action.isDisabled}
            hasChevron={false}
            onPress={() => handlePress(action)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

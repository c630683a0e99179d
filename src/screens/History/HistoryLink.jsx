import { View } from 'react-native';
import { Touchable } from '../../components/Touchable';

/** The container of a report row, which is a button only when it has `onPress`. */
export function HistoryLink({ onPress, ...viewProps }) {
  return onPress ? (
    <Touchable
      accessibilityHint="Opens this animal’s history"
      onPress={onPress}
      {...viewProps}
    />
  ) : (
    <View accessible {...viewProps} />
  );
}

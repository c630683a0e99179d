import { CommonActions } from '@react-navigation/native';

/** Returns the navigation action that opens the Receive tab with `order` looked up. */
export function buildReceiveAction(order) {
  return CommonActions.navigate(
    'Tabs',
    { screen: 'Receive', params: { code: order.code } },
    { pop: true },
  );
}

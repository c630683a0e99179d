import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { Provider } from 'react-redux';
import { useWizardExit } from '../../../src/screens/NewOrder/useWizardExit';
import {
  draftOpened,
  orderDraftSlice,
  selectDraft,
  STEP,
  stepOpened,
} from '../../../src/store/orderDraftSlice';

const Stack = createNativeStackNavigator();

function FakeWizardScreen({ route }) {
  useWizardExit(route.params.isSubmitting);
  return null;
}

/** Android's back button calls `goBack` on the container. */
function goBackFrom(step, isSubmitting = false) {
  const navigationRef = createNavigationContainerRef();
  const store = configureStore({ reducer: combineSlices(orderDraftSlice) });
  store.dispatch(draftOpened({ ownerId: 'ann' }));
  store.dispatch(stepOpened(step));
  render(
    <Provider store={store}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={View} />
          <Stack.Screen name="NewOrder" component={FakeWizardScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  act(() => navigationRef.navigate('NewOrder', { isSubmitting }));
  act(() => navigationRef.goBack());
  return {
    routeName: navigationRef.getCurrentRoute().name,
    step: selectDraft(store.getState()).step,
  };
}

it('goes one step back', () => {
  expect(goBackFrom(STEP.dispatch)).toEqual({
    routeName: 'NewOrder',
    step: STEP.samples,
  });
});

it('leaves an empty draft from the first step', () => {
  expect(goBackFrom(STEP.farm).routeName).toBe('Home');
});

it('stays on the review while the order is being sent', () => {
  expect(goBackFrom(STEP.review, true).step).toBe(STEP.review);
});

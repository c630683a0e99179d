import { act, render } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createFakeServices } from './fakeServices';

/** Renders the app with fake services, and waits until it has read its stored state. */
export async function renderApp(serviceOverrides) {
  const services = createFakeServices(serviceOverrides);
  const view = render(<App services={services} />);
  await act(() => jest.runOnlyPendingTimersAsync());
  return { ...view, services };
}

import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { CLIENT, VET } from '../../../dev/testing/accountFixtures';
import {
  enterText,
  flushRequests,
  pressControl,
  startApp,
} from '../../../dev/testing/appDriver';
import { createFakeLab } from '../../../dev/testing/createFakeLab';

async function fillWizard(user) {
  const { api, workflow } = createFakeLab();
  await startApp({ api, user });
  await pressControl('Orders', 'tab');
  fireEvent.press(screen.getAllByRole('button', { name: 'New order' }).at(-1));
  await flushRequests();
  await pressControl('Continue');
  await pressControl(/Sample type/);
  await pressControl(/Serum/, 'radio');
  await pressControl(/Analyses/);
  await pressControl(/BVD antibodies/, 'checkbox');
  await pressControl('Done');
  await enterText('Animal ID or lot', 'Daisy');
  fireEvent(screen.getByLabelText('Animal ID or lot'), 'submitEditing');
  await pressControl('Continue');
  await pressControl('Tomorrow');
  await pressControl('Continue');
  return { api, workflow };
}

it('shows the codes that the server assigned', async () => {
  const { workflow } = await fillWizard(CLIENT);
  await pressControl('Send order');
  const { items: orders } = await workflow.client.get('/orders');
  expect(screen.getByText(`${orders[0].code}-S1`)).toBeOnTheScreen();
});

it("submits a veterinarian's order for approval", async () => {
  const { workflow } = await fillWizard(VET);
  await pressControl(/^Send/);
  const { items: orders } = await workflow.client.get('/orders');
  expect(orders).toMatchObject([{ status: 'awaiting_approval' }]);
});

it('keeps the draft when the lab is unreachable', async () => {
  const { api } = await fillWizard(CLIENT);
  api.disconnect('POST /orders');
  await pressControl('Send order');
  expect(screen.getByText('Could not reach the lab')).toBeOnTheScreen();
  expect(screen.getByText(/Daisy/)).toBeOnTheScreen();
});

it('asks for a new dispatch date when that of a resumed draft has passed', async () => {
  await fillWizard(CLIENT);
  await pressControl('Edit dispatch');
  await pressControl('Close');
  await pressControl('Keep draft');
  jest.setSystemTime(addDays(new Date(), 2));
  await pressControl('Home', 'tab');
  await pressControl(/^Continue your order/);
  expect(screen.getByText(/^That day has passed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

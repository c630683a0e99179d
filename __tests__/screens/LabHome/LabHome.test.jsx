import { screen } from '@testing-library/react-native';
import { buildPage, LAB_USER } from '../../../dev/testing/accountFixtures';
import { pressControl, startApp } from '../../../dev/testing/appDriver';
import { createFakeLab } from '../../../dev/testing/createFakeLab';

test('leads a lab with an empty catalogue to its first analysis', async () => {
  const { api } = createFakeLab();
  api.respond('GET /catalogue', buildPage([]));
  await startApp({ api, user: LAB_USER });

  await pressControl('Add analysis');

  expect(screen.getByText('Analysis name')).toBeOnTheScreen();
});

test('shows no setup prompt when the catalogue has analyses', async () => {
  const { api } = createFakeLab();

  await startApp({ api, user: LAB_USER });

  expect(screen.getByText('Work waiting')).toBeOnTheScreen();
});

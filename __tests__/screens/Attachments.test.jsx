import { act, screen } from '@testing-library/react-native';
import { buildPage, LAB_USER } from '../../dev/testing/accountFixtures';
import {
  flushRequests,
  pressControl,
  startApp,
} from '../../dev/testing/appDriver';
import { FakeApi } from '../../dev/testing/FakeApi';
import {
  buildLabOrder,
  buildReport,
  REPORT_ORDER_ID,
} from '../../dev/testing/reportFixtures';

const ORDER_URL = `/lab/orders/${REPORT_ORDER_ID}`;
const UPLOAD_ROUTE = `POST ${ORDER_URL}/attachments`;
const PDF_FILE = { name: 'Histology.pdf', mimeType: 'application/pdf' };
const ATTACHMENT = {
  id: '7c1d1f0e-52b5-4c0b-9a55-0d6f3f1c2a10',
  fileName: 'Histology.pdf',
  mediaType: 'application/pdf',
  byteCount: 2400000,
  revisionNumber: 1,
};

async function openPublishScreen(overrides) {
  const preview = buildReport({ status: 'draft', ...overrides });
  const order = buildLabOrder(preview);
  const api = new FakeApi()
    .respond('GET /lab/worklist', buildPage([order]))
    .respond(`GET ${ORDER_URL}`, order)
    .respond(`GET ${ORDER_URL}/preview`, preview);
  const { filePicker } = await startApp({ api, user: LAB_USER });
  await pressControl('Worklist', 'tab');
  await pressControl(new RegExp(order.code));
  await pressControl('Review and publish');
  return { api, filePicker };
}

it('disables publication until the upload has finished', async () => {
  const { api, filePicker } = await openPublishScreen();
  const releaseResponse = api.hold(UPLOAD_ROUTE);
  filePicker.setFile(PDF_FILE);
  await pressControl('Attach a file');
  expect(screen.getByRole('button', { name: 'Publish report' })).toBeDisabled();

  act(() => releaseResponse({ status: 201, data: ATTACHMENT }));
  await flushRequests();
  expect(screen.getByRole('button', { name: 'Publish report' })).toBeEnabled();
});

it('refuses a file over 20 MB without sending it', async () => {
  const { api, filePicker } = await openPublishScreen();
  filePicker.setFile({ ...PDF_FILE, byteCount: 20000001 });
  await pressControl('Attach a file');
  expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
  expect(api.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

it('sends nothing when the picker is cancelled', async () => {
  const { api } = await openPublishScreen();
  await pressControl('Attach a file');
  expect(api.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

it('sends the same file again on Retry', async () => {
  const { api, filePicker } = await openPublishScreen();
  filePicker.setFile(PDF_FILE);
  await pressControl('Attach a file');
  api.respond(UPLOAD_ROUTE, ATTACHMENT, 201);
  await pressControl('Retry');
  expect(screen.getByText('File attached')).toBeOnTheScreen();
  expect(filePicker.requests).toHaveLength(1);
});

it('offers no removal of a file from an earlier revision', async () => {
  await openPublishScreen({ revisionNumber: 2, attachments: [ATTACHMENT] });
  expect(screen.getByText('PDF · 2.4 MB')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Remove/ })).toBeNull();
});

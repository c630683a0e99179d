import { act, screen } from '@testing-library/react-native';
import { buildPage, LAB_USER } from '../../../dev/testing/accountFixtures';
import {
  enterText,
  pressControl,
  startApp,
} from '../../../dev/testing/appDriver';
import { FakeApi } from '../../../dev/testing/FakeApi';
import { DRAFT_ITEM, PUBLISHED_ITEM } from '../../../dev/testing/newsFixtures';

const ITEM_PATH = `/lab/news/${DRAFT_ITEM.id}`;

let api, services;

beforeEach(async () => {
  api = new FakeApi()
    .respond('GET /lab/news', buildPage([DRAFT_ITEM]))
    .respond(`GET ${ITEM_PATH}`, DRAFT_ITEM)
    .respond('POST /lab/news', DRAFT_ITEM, 201);
  services = await startApp({ api, user: LAB_USER });
  await pressControl('Manage', 'tab');
  await pressControl(/^News/);
});

async function editDraft() {
  await pressControl(/^Bluetongue/);
  await enterText('Text', 'Typed text');
}

it('refuses to publish an item without text', async () => {
  await pressControl('Write news');
  await enterText('Title', 'Opening hours');
  await pressControl('Publish');
  expect(screen.getByText(/needs some text/)).toBeOnTheScreen();
});

it('creates one item when a failed publication is retried', async () => {
  await pressControl('Write news');
  await enterText('Title', DRAFT_ITEM.title);
  await enterText('Text', DRAFT_ITEM.body);
  await pressControl('Publish');
  await pressControl('Publish now');
  api.respond(`POST ${ITEM_PATH}/publish`, PUBLISHED_ITEM);
  await pressControl('Retry');
  expect(screen.getByText('News published')).toBeOnTheScreen();
  expect(api.getRequests('POST /lab/news')).toHaveLength(1);
});

it('keeps the text after a failed save', async () => {
  await editDraft();
  await pressControl('Save draft');
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Typed text');
});

it('saves the text as a new draft after the item was deleted', async () => {
  api.refuse(`PUT ${ITEM_PATH}`, 404, { reason: 'Not available.' });
  await editDraft();
  await pressControl('Save draft');
  await pressControl('Save draft');
  expect(api.getRequests('POST /lab/news')[0].body.body).toBe('Typed text');
});

it('asks before discarding unsaved text', async () => {
  await editDraft();
  await pressControl('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('disables saving while offline', async () => {
  await editDraft();
  act(() => services.networkMonitor.setOnline(false));
  expect(screen.getByRole('button', { name: 'Save draft' })).toBeDisabled();
});

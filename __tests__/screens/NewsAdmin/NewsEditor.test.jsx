import { act, screen } from '@testing-library/react-native';
import { buildPage, LAB_USER } from '../../../dev/testing/accountFixtures';
import {
  enterText,
  pressControl,
  startApp,
} from '../../../dev/testing/appDriver';
import { FakeApi } from '../../../dev/testing/FakeApi';
import * as newsFixtures from '../../../dev/testing/newsFixtures';

const version = '0b6c1f0e-5d3a-4c52-9a41-7e2f8d9c1a01';
const DRAFT_ITEM = { ...newsFixtures.DRAFT_ITEM, version };
const PUBLISHED_ITEM = { ...newsFixtures.PUBLISHED_ITEM, version };
const NEWER_ITEM = {
  ...DRAFT_ITEM,
  body: 'Text of a colleague',
  version: '0b6c1f0e-5d3a-4c52-9a41-7e2f8d9c1a02',
};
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

describe('after a colleague has saved the item', () => {
  const CONFLICT_REASON = 'A colleague changed this news item.';
  const listSavedBodies = () =>
    api.getRequests(`PUT ${ITEM_PATH}`).map(request => request.body);

  beforeEach(async () => {
    await editDraft();
    api
      .respond(`GET ${ITEM_PATH}`, NEWER_ITEM)
      .refuse(`PUT ${ITEM_PATH}`, 409, {
        code: 'news_item_changed',
        reason: CONFLICT_REASON,
      });
  });

  it('shows their text', async () => {
    await pressControl('Save draft');
    expect(screen.getByText(NEWER_ITEM.body)).toBeOnTheScreen();
  });

  it('keeps the typed text when the sheet is closed', async () => {
    await pressControl('Save draft');
    await pressControl('Close');
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Typed text');
  });

  it('replaces their version on request', async () => {
    await pressControl('Save draft');
    await pressControl('Replace with mine');
    expect(listSavedBodies()).toMatchObject([
      { body: 'Typed text', version: DRAFT_ITEM.version },
      { body: 'Typed text', version: NEWER_ITEM.version },
    ]);
  });

  it('continues from their version on request', async () => {
    await pressControl('Save draft');
    await pressControl('Keep saved version');
    await enterText('Title', 'New title');
    await pressControl('Save draft');
    expect(listSavedBodies()[1]).toEqual({
      title: 'New title',
      body: NEWER_ITEM.body,
      version: NEWER_ITEM.version,
    });
  });

  it('does not take their version from the response to an image upload', async () => {
    services.filePicker.setFile({ name: 'cover.png', mimeType: 'image/png' });
    api.respond(`POST ${ITEM_PATH}/image`, NEWER_ITEM);
    await pressControl('Add image');
    await screen.findByText('Image saved');
    await pressControl('Save draft');
    expect(listSavedBodies()[0].version).toBe(DRAFT_ITEM.version);
  });

  it('names the cause when their version cannot be loaded', async () => {
    api.disconnect(`GET ${ITEM_PATH}`);
    await pressControl('Save draft');
    expect(screen.getByText(CONFLICT_REASON)).toBeOnTheScreen();
  });
});

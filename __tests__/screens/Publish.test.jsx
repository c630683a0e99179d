import { act, screen } from '@testing-library/react-native';
import { buildPage, LAB_USER } from '../../dev/testing/accountFixtures';
import { enterText, pressControl, startApp } from '../../dev/testing/appDriver';
import { FakeApi } from '../../dev/testing/FakeApi';
import { FakeWebSocket } from '../../dev/testing/FakeWebSocket';
import {
  buildLabOrder,
  buildReport,
  REPORT_ORDER_ID,
} from '../../dev/testing/reportFixtures';

const ORDER_URL = `/lab/orders/${REPORT_ORDER_ID}`;
const COMMENTS_ROUTE = `PUT ${ORDER_URL}/comments`;
const PREVIEW = buildReport({ status: 'draft' });
const ORDER = buildLabOrder(PREVIEW);

const waitForAutosave = () => act(() => jest.advanceTimersByTimeAsync(1000));
const getSavedComments = api =>
  api.getRequests(COMMENTS_ROUTE).map(request => request.body.comments);

async function openPublishScreen() {
  const api = new FakeApi()
    .respond('GET /lab/worklist', buildPage([ORDER]))
    .respond(`GET ${ORDER_URL}`, ORDER)
    .respond(`GET ${ORDER_URL}/preview`, PREVIEW)
    .respond(COMMENTS_ROUTE, null, 204);
  const services = await startApp({ api, user: LAB_USER });
  await pressControl('Worklist', 'tab');
  await pressControl(new RegExp(ORDER.code));
  await pressControl('Review and publish');
  return { api, services };
}

async function receiveColleagueComments(api, comments) {
  api.respond(`GET ${ORDER_URL}`, { ...ORDER, comments });
  act(() =>
    FakeWebSocket.getLatest().emitEvent({
      type: 'order_changed',
      orderId: ORDER.id,
    }),
  );
  await waitForAutosave();
  await waitForAutosave();
}

it('saves the comments once after a pause in typing', async () => {
  const { api } = await openPublishScreen();
  await enterText('Lab comments', 'Re');
  await enterText('Lab comments', 'Retest ');
  await waitForAutosave();
  await waitForAutosave();
  expect(getSavedComments(api)).toEqual(['Retest']);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('saves the comments before going back', async () => {
  const { api } = await openPublishScreen();
  await enterText('Lab comments', 'Retest');
  await pressControl('Back');
  await waitForAutosave();
  expect(getSavedComments(api)).toEqual(['Retest']);
  expect(screen.queryByLabelText('Lab comments')).toBeNull();
});

it('asks before discarding comments that could not be saved', async () => {
  const { api } = await openPublishScreen();
  api.disconnect(COMMENTS_ROUTE);
  await enterText('Lab comments', 'Retest');
  await waitForAutosave();
  await pressControl('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('does not offer to publish while the comments are unsaved', async () => {
  const { api } = await openPublishScreen();
  api.disconnect(COMMENTS_ROUTE);
  await enterText('Lab comments', 'Retest');
  await pressControl('Publish report');
  expect(
    screen.getByText('Not saved. Could not reach the lab'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Publish this report?')).toBeNull();
});

it('says beside Publish that the comments are unsaved', async () => {
  const { api } = await openPublishScreen();
  api.disconnect(COMMENTS_ROUTE);
  await enterText('Lab comments', 'Retest');
  await waitForAutosave();
  expect(
    screen.getByText('Your comments are not saved yet.'),
  ).toBeOnTheScreen();
});

it('disables publishing with the reason after a refusal', async () => {
  const { api } = await openPublishScreen();
  const publishRefusal = '1 sample still to mark final or close as not tested.';
  api
    .refuse(`POST ${ORDER_URL}/publish`, 409, { reason: 'Refused.' })
    .respond(`GET ${ORDER_URL}`, { ...ORDER, publishRefusal });
  await pressControl('Publish report');
  await pressControl('Publish');
  await waitForAutosave();
  expect(screen.getByText(publishRefusal)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish report' })).toBeDisabled();
});

it('shows a colleague’s later comments without saving over them', async () => {
  const { api } = await openPublishScreen();
  await enterText('Lab comments', 'Retest');
  await waitForAutosave();
  await receiveColleagueComments(api, 'Cull');
  expect(screen.getByLabelText('Lab comments')).toHaveDisplayValue('Cull');
  expect(getSavedComments(api)).toEqual(['Retest']);
});

it('keeps unsaved comments when a colleague’s arrive', async () => {
  const { api } = await openPublishScreen();
  api.disconnect(COMMENTS_ROUTE);
  await enterText('Lab comments', 'Retest');
  await receiveColleagueComments(api, 'Cull');
  expect(screen.getByLabelText('Lab comments')).toHaveDisplayValue('Retest');
});

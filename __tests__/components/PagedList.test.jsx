import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';
import { RefreshControl, Text } from 'react-native';
import { Provider } from 'react-redux';
import { buildPage } from '../../dev/testing/accountFixtures';
import { createSignedInStore } from '../../dev/testing/createSignedInStore';
import { FakeApi } from '../../dev/testing/FakeApi';
import { flushRequests, pressControl } from '../../dev/testing/appDriver';
import { baseApi } from '../../src/api/baseApi';
import { buildPagedQuery } from '../../src/api/pagination';
import { PagedList } from '../../src/components/PagedList';
import { subscribeToNetwork } from '../../src/store/networkSlice';

const ROUTE = 'GET /animals';
const FIRST_PAGE = buildPage([{ id: 'Bruno' }]);

const { useListAnimalsInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    listAnimals: build.infiniteQuery(buildPagedQuery('/animals')),
  }),
});

function AnimalList({ species }) {
  return (
    <PagedList
      query={useListAnimalsInfiniteQuery({ species })}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      empty={<Text>No animals</Text>}
    />
  );
}

let api;

beforeEach(() => {
  api = new FakeApi().respond(ROUTE, FIRST_PAGE);
});

async function renderList() {
  const { store, services } = await createSignedInStore(api);
  store.dispatch(subscribeToNetwork());
  render(<AnimalList species="dog" />, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await flushRequests();
  return services;
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await flushRequests();
}

async function scrollToEnd() {
  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
  await flushRequests();
}

it('shows a skeleton while the first page loads', async () => {
  api.hold(ROUTE);
  await renderList();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('shows the empty state when there are no items', async () => {
  api.respond(ROUTE, buildPage([]));
  await renderList();
  expect(screen.getByText('No animals')).toBeOnTheScreen();
});

it('loads the list on Retry after a network failure', async () => {
  api.disconnect(ROUTE);
  await renderList();
  expect(screen.getByText('Could not reach the lab')).toBeOnTheScreen();
  api.respond(ROUTE, FIRST_PAGE);
  await pressControl('Retry');
  expect(screen.getByText('Bruno')).toBeOnTheScreen();
});

it('appends the next page at the end of the list', async () => {
  api.handle(ROUTE, ({ params }) => ({
    data: params.cursor
      ? buildPage([{ id: 'Luna' }])
      : { ...FIRST_PAGE, nextCursor: 'next' },
  }));
  await renderList();
  await scrollToEnd();
  expect(screen.getByText('Bruno')).toBeOnTheScreen();
  expect(screen.getByText('Luna')).toBeOnTheScreen();
});

it('loads the next page when the end is reached during a refresh', async () => {
  const firstPage = { ...FIRST_PAGE, nextCursor: 'next' };
  const respondWithPages = ({ params }) => ({
    data: params.cursor ? buildPage([{ id: 'Luna' }]) : firstPage,
  });
  api.handle(ROUTE, respondWithPages);
  await renderList();
  const releaseResponse = api.hold(ROUTE);
  await pullToRefresh();
  await scrollToEnd();
  api.handle(ROUTE, respondWithPages);
  releaseResponse({ data: firstPage });
  await flushRequests();
  expect(screen.getByText('Luna')).toBeOnTheScreen();
});

it('keeps the items under a banner after a failed refresh', async () => {
  await renderList();
  api.disconnect(ROUTE);
  await pullToRefresh();
  expect(screen.getByText('Could not reach the lab')).toBeOnTheScreen();
  expect(screen.getByText('Bruno')).toBeOnTheScreen();
});

it('hides the items once the server denies access', async () => {
  await renderList();
  api.refuse(ROUTE, 404, { reason: 'This farm is not available.' });
  await pullToRefresh();
  expect(screen.getByText('This farm is not available')).toBeOnTheScreen();
  expect(screen.queryByText('Bruno')).not.toBeOnTheScreen();
});

it('hides the items of the previous filter while the next one loads', async () => {
  await renderList();
  api.hold(ROUTE);
  screen.rerender(<AnimalList species="cat" />);
  await flushRequests();
  expect(screen.queryByText('Bruno')).not.toBeOnTheScreen();
});

it('shows the offline banner above the items', async () => {
  const { networkMonitor } = await renderList();
  act(() => networkMonitor.setOnline(false));
  expect(screen.getByText('Offline – showing saved data')).toBeOnTheScreen();
  expect(screen.getByText('Bruno')).toBeOnTheScreen();
});

it('refreshes when the connection returns', async () => {
  const { networkMonitor } = await renderList();
  act(() => networkMonitor.setOnline(false));
  api.respond(ROUTE, buildPage([{ id: 'Luna' }]));
  act(() => networkMonitor.setOnline(true));
  await flushRequests();
  expect(screen.getByText('Luna')).toBeOnTheScreen();
});

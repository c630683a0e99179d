import { screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import { buildPage, CLIENT } from '../../../dev/testing/accountFixtures';
import { pressControl, startApp } from '../../../dev/testing/appDriver';
import { FakeApi } from '../../../dev/testing/FakeApi';
import { PUBLISHED_ITEM } from '../../../dev/testing/newsFixtures';

async function openArticle(body) {
  const api = new FakeApi()
    .respond('GET /news', buildPage([PUBLISHED_ITEM]))
    .respond(`GET /news/${PUBLISHED_ITEM.id}`, { ...PUBLISHED_ITEM, body });
  await startApp({ api, user: CLIENT });
  await pressControl('News', 'tab');
  await pressControl(/^Bluetongue/);
}

it('shows HTML as text', async () => {
  await openArticle('Ct <b>35</b>');
  expect(screen.getByText('Ct <b>35</b>')).toBeOnTheScreen();
});

it('loads no image from the body', async () => {
  await openArticle('Before ![pixel](https://example.com/pixel.png)');
  expect(screen.getByText('Before')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});

it.each(['https://example.com/a', 'mailto:lab@example.com', 'tel:+441632960'])(
  'opens the link %s',
  async url => {
    await openArticle(`[Contact](${url})`);
    await pressControl('Contact', 'link');
    expect(Linking.openURL).toHaveBeenLastCalledWith(url);
  },
);

it('makes no link of any other scheme', async () => {
  await openArticle(
    '[a](http://example.com) [b](zebulab://orders) [c](file:///a) <sms:123> //example.com',
  );
  expect(screen.getByText(/zebulab:/)).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

it('reports a link that no app can open', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('no handler for tel:'));
  await openArticle('[Call](tel:123)');
  await pressControl('Call', 'link');
  expect(screen.getByText(/^No app on this phone/)).toBeOnTheScreen();
});

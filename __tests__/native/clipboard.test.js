import Clipboard from '@react-native-clipboard/clipboard';
import { clipboard } from '../../src/native/clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
}));

it('reads copied text', async () => {
  Clipboard.getString.mockResolvedValue('UK101\nUK102');
  expect(await clipboard.getString()).toBe('UK101\nUK102');
});

it('reads a copied image or file on Android as empty text', async () => {
  Clipboard.getString.mockResolvedValue('null');
  expect(await clipboard.getString()).toBe('');
});

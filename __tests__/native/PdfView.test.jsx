import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PdfView } from '../../src/native/PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

const onPageChange = jest.fn();
const onError = jest.fn();

beforeEach(() => {
  render(
    <PdfView
      uri="file:///report.pdf"
      onPageChange={onPageChange}
      onError={onError}
    />,
  );
});

it('opens the local file with certificate checks enabled', () => {
  expect(screen.root.props).toMatchObject({
    source: { uri: 'file:///report.pdf' },
    trustAllCerts: false,
  });
});

it.each([
  ['ios', 'file:///Fat%204%2525.pdf'],
  ['android', 'file:///Fat%204%25.pdf'],
])('on %s, passes a percent sign as %s', (platformName, expectedUri) => {
  const platform = jest.replaceProperty(Platform, 'OS', platformName);
  render(<PdfView uri="file:///Fat%204%25.pdf" />);
  platform.restore();

  expect(screen.root.props.source).toEqual({ uri: expectedUri });
});

it('reports page 1 and the page count after loading', () => {
  fireEvent(screen.root, 'loadComplete', 12, '/report.pdf');

  expect(onPageChange).toHaveBeenLastCalledWith(1, 12);
});

it('reports a page change', () => {
  fireEvent(screen.root, 'pageChanged', 3, 12);

  expect(onPageChange).toHaveBeenLastCalledWith(3, 12);
});

it('reports an unreadable file', () => {
  const error = new Error('Load pdf failed');

  fireEvent(screen.root, 'error', error);

  expect(onError).toHaveBeenCalledWith(error);
});

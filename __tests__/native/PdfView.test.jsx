import { fireEvent, render, screen } from '@testing-library/react-native';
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

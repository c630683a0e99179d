import { buildApiError } from '../../src/api/errors';

it('explains a 413, whose body is plain text', () => {
  const error = buildApiError({ status: 413, data: 'Content Too Large' });
  expect(error.reason).toMatch(/too large to send/);
});

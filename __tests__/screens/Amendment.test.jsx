import { act, screen } from '@testing-library/react-native';
import { pressControl } from '../../dev/testing/appDriver';
import { FakeWebSocket } from '../../dev/testing/FakeWebSocket';
import { openReportsTab } from '../../dev/testing/reportDriver';
import { buildReport, REPORT_ID } from '../../dev/testing/reportFixtures';

const REPORT_ROUTE = `GET /reports/${REPORT_ID}`;
const AMENDED_REPORT = buildReport({
  revisionNumber: 2,
  amendmentReason: 'Transcription error',
});

it('marks the row of an amended report', async () => {
  await openReportsTab(AMENDED_REPORT);
  expect(screen.getByText('Amended')).toBeOnTheScreen();
});

it('deletes the saved PDF when a later revision loads', async () => {
  const { api, services } = await openReportsTab(buildReport());
  const deletePath = jest.spyOn(services.fileStorage, 'deletePath');
  await pressControl(/Bruno/);
  await pressControl('View PDF');

  api.respond(REPORT_ROUTE, AMENDED_REPORT);
  act(() =>
    FakeWebSocket.getLatest().emitEvent({
      type: 'order_changed',
      orderId: AMENDED_REPORT.orderId,
      reportId: REPORT_ID,
    }),
  );
  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(deletePath).toHaveBeenCalledWith(
    expect.stringContaining(`/reports/${REPORT_ID}/1/`),
  );
});

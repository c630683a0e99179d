import { act, screen } from '@testing-library/react-native';
import { buildPage, CLIENT, FARM } from '../../dev/testing/accountFixtures';
import { pressControl, startApp } from '../../dev/testing/appDriver';
import { FakeApi } from '../../dev/testing/FakeApi';
import { FakeWebSocket } from '../../dev/testing/FakeWebSocket';
import { buildReport, REPORT_ID } from '../../dev/testing/reportFixtures';

const REPORT_ROUTE = `GET /reports/${REPORT_ID}`;
const AMENDED_REPORT = buildReport({
  revisionNumber: 2,
  amendmentReason: 'Transcription error',
});

async function openReports(report) {
  const api = new FakeApi()
    .respond('GET /farms', buildPage([FARM]))
    .respond('GET /reports', buildPage([report]))
    .respond(REPORT_ROUTE, report);
  const services = await startApp({ api, user: CLIENT });
  await pressControl('Reports', 'tab');
  return { api, services };
}

it('marks the row of an amended report', async () => {
  await openReports(AMENDED_REPORT);
  expect(screen.getByText('Amended')).toBeOnTheScreen();
});

it('deletes the saved PDF when a later revision loads', async () => {
  const { api, services } = await openReports(buildReport());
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

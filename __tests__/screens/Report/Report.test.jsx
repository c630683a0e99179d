import { act, fireEvent, screen } from '@testing-library/react-native';
import { FARM } from '../../../dev/testing/accountFixtures';
import { flushRequests, pressControl } from '../../../dev/testing/appDriver';
import { openReportsTab } from '../../../dev/testing/reportDriver';
import {
  buildReport,
  buildReportSample,
  buildResult,
} from '../../../dev/testing/reportFixtures';

const HIGH_UREA = buildResult({
  analyteCode: 'UREA',
  analyteName: 'Urea',
  value: '212',
  numericValue: 212,
  flag: 'high',
});

const UNTESTED_RESULT = buildResult({
  value: null,
  numericValue: null,
  flag: null,
  notTestedReason: 'Haemolysed',
});

async function openReport(samples) {
  const context = await openReportsTab(buildReport({ samples }));
  await pressControl(/Bruno/);
  return context;
}

const openResults = (...results) =>
  openReport([buildReportSample(1, { results })]);

const buildHerd = sampleCount =>
  Array.from({ length: sampleCount }, (_, index) =>
    buildReportSample(index + 1),
  );

const buildAnalyteSummary = (name, flag) => ({
  code: name,
  name,
  counts: [{ outcome: flag, count: 2 }],
  histograms: [
    {
      species: ['dog'],
      unit: 'mmol/L',
      referenceText: '≤ 9',
      cutoffs: [{ value: 10, label: 'High above 9', flag: 'high' }],
      bins: [{ start: 10, end: 12, label: '10–11', count: 2, flag }],
      unplotted: [],
    },
  ],
});

async function openHerdSummary(...analytes) {
  const herdSummaries = [{ analysisCode: 'KIDNEY', sampleCount: 2, analytes }];
  await openReportsTab(buildReport({ samples: buildHerd(2), herdSummaries }));
  await pressControl(/Bruno/);
}

async function exportResults() {
  await pressControl('More actions');
  await pressControl(/Export results/);
  await flushRequests();
}

describe('Reports', () => {
  it('names the farm of a single animal', async () => {
    await openReportsTab(buildReport());
    expect(screen.getByRole('button', { name: /Bruno/ })).toHaveTextContent(
      FARM.name,
      { exact: false },
    );
  });

  it('requests the reports of the selected farm', async () => {
    const { api } = await openReportsTab(buildReport());
    await pressControl(/Filter by farm/);
    await pressControl(new RegExp(FARM.name), 'radio');
    expect(api.getRequests('GET /reports').at(-1).params.farmId).toBe(FARM.id);
  });
});

describe('Report', () => {
  it('shows the value, unit, range and flag', async () => {
    await openResults(HIGH_UREA);
    for (const text of ['212 µmol/L', 'Range 44–159', 'High']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('does not call a result without a flag normal', async () => {
    await openResults(buildResult({ value: '<100', flag: null }));
    expect(screen.getByText('<100 µmol/L')).toBeOnTheScreen();
    expect(screen.queryByText(/normal/i)).toBeNull();
  });

  it('shows why an analyte was not tested', async () => {
    await openResults(UNTESTED_RESULT);
    expect(screen.getByText('Haemolysed')).toBeOnTheScreen();
  });

  it('shows why a sample was not tested', async () => {
    await openReport([
      buildReportSample(1),
      buildReportSample(2, {
        status: 'not_tested',
        notTestedReason: 'Tube broken',
        results: [],
      }),
    ]);
    expect(screen.getByText('Tube broken')).toBeOnTheScreen();
  });

  it('hides normal results under the flagged filter', async () => {
    await openResults(buildResult(), HIGH_UREA);
    await pressControl('Out of range 1');
    expect(screen.getByText('Urea')).toBeOnTheScreen();
    expect(screen.queryByText('Creatinine')).toBeNull();
  });

  it('opens a large herd on its flagged samples', async () => {
    await openReport([
      ...buildHerd(59),
      buildReportSample(60, { results: [buildResult({ flag: 'high' })] }),
    ]);
    expect(screen.getByText('Animal 60')).toBeOnTheScreen();
    expect(screen.queryByText('Animal 1')).toBeNull();
  });

  it('opens a large herd on all samples when one was not tested', async () => {
    await openReport([
      ...buildHerd(58),
      buildReportSample(59, {
        status: 'not_tested',
        notTestedReason: 'Tube broken',
        results: [],
      }),
      buildReportSample(60, { results: [buildResult({ flag: 'high' })] }),
    ]);
    expect(
      screen.getByRole('button', { name: 'All samples 60' }),
    ).toBeSelected();
  });

  it('opens a large herd on all samples when an analyte was not tested', async () => {
    await openReport([
      ...buildHerd(58),
      buildReportSample(59, { results: [UNTESTED_RESULT] }),
      buildReportSample(60, { results: [buildResult({ flag: 'high' })] }),
    ]);
    expect(screen.getByText('Haemolysed')).toBeOnTheScreen();
  });

  it('lists positive samples before inconclusive and unflagged ones', async () => {
    await openReport(
      ['negative', 'inconclusive', 'positive'].map((flag, index) =>
        buildReportSample(index + 1, { results: [buildResult({ flag })] }),
      ),
    );
    expect(
      screen.getAllByText(/^Animal \d$/).map(node => node.props.children),
    ).toEqual(['Animal 3', 'Animal 2', 'Animal 1']);
  });

  it('describes the histogram in words', async () => {
    await openHerdSummary(buildAnalyteSummary('Urea', 'high'));
    expect(
      screen.getByRole('img', {
        name: 'Histogram of Urea (mmol/L). High above 9. 10–11: 2 samples, high',
      }),
    ).toBeOnTheScreen();
  });

  it('offers the farm trend of a herd that is all inconclusive', async () => {
    const results = [buildResult({ flag: 'inconclusive' })];
    const samples = [1, 2].map(index => buildReportSample(index, { results }));
    const herdSummaries = [
      { analysisCode: 'KIDNEY', sampleCount: 2, analytes: [] },
    ];
    await openReportsTab(buildReport({ samples, herdSummaries }));
    await pressControl(/Bruno/);
    expect(screen.getByText('Farm trend')).toBeOnTheScreen();
  });

  it('opens a long panel on its flagged analytes', async () => {
    await openHerdSummary(
      buildAnalyteSummary('Urea', 'high'),
      ...['Sodium', 'Calcium', 'Chloride', 'Glucose'].map(name =>
        buildAnalyteSummary(name, 'normal'),
      ),
    );
    expect(screen.getByText('2 high')).toBeOnTheScreen();
    expect(screen.queryByText('Sodium')).toBeNull();
    await pressControl('Show all 5 tests');
    expect(screen.getByText('Sodium')).toBeOnTheScreen();
  });

  it('mounts only the rows near the viewport for 200 samples', async () => {
    await openReport(buildHerd(200));
    expect(screen.getAllByText(/^Animal \d+$/).length).toBeLessThan(30);
  });

  it('exports the results under the order code', async () => {
    const { services } = await openReport();
    await exportResults();
    expect(services.fileStorage.sharedFiles).toEqual([
      {
        path: expect.stringMatching(/\/ZL-2027-000097\.csv$/),
        mimeType: 'text/csv',
      },
    ]);
  });

  it('shares nothing when the export is refused', async () => {
    const { services } = await openReport();
    services.fileStorage.downloadResponse = { status: 404, errorBody: null };
    await exportResults();
    expect(services.fileStorage.downloadRequests).toHaveLength(1);
    expect(services.fileStorage.sharedFiles).toEqual([]);
  });

  it('reports a failure of the share sheet', async () => {
    const { services } = await openReport();
    services.fileStorage.shareFile = () => Promise.reject(new Error('Failed'));
    await exportResults();
    expect(screen.getByText(/^Could not share the results/)).toBeOnTheScreen();
  });

  it('marks the menu as busy while the export downloads', async () => {
    const { services } = await openReport();
    services.fileStorage.downloadFile = () => new Promise(() => {});
    await exportResults();
    expect(screen.getByRole('button', { name: 'More actions' })).toBeBusy();
  });

  it('disables the export when offline', async () => {
    const { services } = await openReport();
    act(() => services.networkMonitor.setOnline(false));
    await pressControl('More actions');
    expect(
      screen.getByRole('button', { name: /Export results/ }),
    ).toBeDisabled();
  });

  it('shares the PDF under the order code', async () => {
    const { services } = await openReport();
    await pressControl('Share PDF');
    expect(services.fileStorage.sharedFiles).toEqual([
      {
        path: expect.stringMatching(/\/ZL-2027-000097\.pdf$/),
        mimeType: 'application/pdf',
      },
    ]);
  });
});

describe('Document', () => {
  async function openPdf() {
    const { services } = await openReport();
    await pressControl('View PDF');
    return services.fileStorage;
  }

  it('shows the page counter', async () => {
    await openPdf();
    fireEvent(screen.getByTestId('pdf-view'), 'pageChange', 2, 3);
    expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
  });

  it('exports the file on Download', async () => {
    const fileStorage = await openPdf();
    await pressControl('Download');
    expect(fileStorage.exportedFiles).toHaveLength(1);
  });

  it('downloads a damaged file again on Retry', async () => {
    const fileStorage = await openPdf();
    fireEvent(
      screen.getByTestId('pdf-view'),
      'error',
      new Error('Invalid PDF'),
    );
    await pressControl('Retry');
    expect(fileStorage.downloadRequests).toHaveLength(2);
    expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
  });
});

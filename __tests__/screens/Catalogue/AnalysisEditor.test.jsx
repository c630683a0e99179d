import { screen } from '@testing-library/react-native';
import { buildPage, LAB_USER } from '../../../dev/testing/accountFixtures';
import {
  enterText,
  flushRequests,
  pressControl,
  startApp,
} from '../../../dev/testing/appDriver';
import { FakeApi } from '../../../dev/testing/FakeApi';
import {
  ANALYSIS,
  buildAnalysis,
} from '../../../dev/testing/catalogueFixtures';

const PATH = `/lab/catalogue/${ANALYSIS.code}`;
const CORRECTED_RANGES = [{ species: 'dog', low: 44, high: 150 }];
const CORRECTED_ANALYSIS = {
  ...buildAnalysis({ referenceRanges: CORRECTED_RANGES }),
  version: '0b6c1f0e-5d3a-4c52-9a41-7e2f8d9c1a02',
};

let api;

const listSavedBodies = () =>
  api.getRequests(`PUT ${PATH}`).map(request => request.body);

beforeEach(async () => {
  api = new FakeApi()
    .respond('GET /catalogue', buildPage([ANALYSIS]))
    .respond(`GET ${PATH}`, ANALYSIS);
  await startApp({ api, user: LAB_USER });
  await pressControl('Manage', 'tab');
  await pressControl(/^Catalogue/);
  await pressControl(/^Kidney profile/);
});

it('starts from the server’s ranges on a second visit', async () => {
  await pressControl('Back');
  const releaseResponse = api.hold(`GET ${PATH}`);
  await pressControl(/^Kidney profile/);
  releaseResponse({ status: 200, data: CORRECTED_ANALYSIS });
  await flushRequests();
  await pressControl(/^Creatinine/);
  expect(screen.getByLabelText('High')).toHaveDisplayValue('150');
});

describe('when a save is refused because a colleague corrected a range', () => {
  beforeEach(async () => {
    await enterText('Analysis name', 'Renal profile');
    api.respond(`GET ${PATH}`, CORRECTED_ANALYSIS).refuse(`PUT ${PATH}`, 409, {
      code: 'analysis_changed',
      reason: 'A colleague changed this analysis.',
    });
    await pressControl('Save');
  });

  it('shows the corrected range', () => {
    expect(screen.getByText('Creatinine · Dog range')).toBeOnTheScreen();
    expect(screen.getByText('44 to 150')).toBeOnTheScreen();
  });

  it('keeps the typed text when the sheet is closed', async () => {
    await pressControl('Close');
    expect(screen.getByLabelText('Analysis name')).toHaveDisplayValue(
      'Renal profile',
    );
  });

  it('sends the stale version again until the user chooses', async () => {
    await pressControl('Close');
    await pressControl('Save');
    expect(listSavedBodies()[1].version).toBe(ANALYSIS.version);
  });

  it('replaces their version on request', async () => {
    await pressControl('Replace with mine');
    expect(listSavedBodies()[1]).toMatchObject({
      name: 'Renal profile',
      version: CORRECTED_ANALYSIS.version,
    });
  });

  it('continues from their version on request', async () => {
    await pressControl('Keep saved version');
    await pressControl('Save');
    expect(listSavedBodies()[1]).toMatchObject({
      name: 'Kidney profile',
      analytes: [{ referenceRanges: CORRECTED_RANGES }],
      version: CORRECTED_ANALYSIS.version,
    });
  });
});

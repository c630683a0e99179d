import { signIn, TEST_LOGINS } from './index';
import { pressButton } from './labScreens';

export const getGroup = (parent, name) =>
  parent.getByRole('group', { name, exact: true });
export const getInput = (parent, name) =>
  parent.getByRole('textbox', { name, exact: true });

export const buildAnalysisCode = () =>
  `T${crypto.randomUUID().slice(0, 8).toUpperCase()}`;

export async function getAnalysis(code) {
  const { api } = await signIn(TEST_LOGINS.lab);
  return api.get(`/lab/catalogue/${code}`);
}

/** Creates an inactive copy, which no other test can see in an order form. */
export async function copyAnalysis(sourceCode) {
  const { api } = await signIn(TEST_LOGINS.lab);
  const source = await api.get(`/lab/catalogue/${sourceCode}`);
  return api.post('/lab/catalogue', {
    ...source,
    code: buildAnalysisCode(),
    active: false,
  });
}

export async function updateAnalysis(analysis) {
  const { api } = await signIn(TEST_LOGINS.lab);
  return api.put(`/lab/catalogue/${analysis.code}`, analysis);
}

export async function openCatalogue(page) {
  await page.getByRole('tab', { name: 'Manage' }).click();
  await page.getByRole('button', { name: /^Catalogue/ }).click();
}

export async function openAnalysis(page, code) {
  await page.getByRole('searchbox').fill(code);
  await page.getByRole('button', { name: new RegExp(`${code} ·`) }).click();
}

export async function toggleAnalyte(page, name) {
  await getGroup(page, name).getByRole('button').first().click();
}

export async function saveOverlappingBands(page) {
  await toggleAnalyte(page, 'S/P ratio');
  await getInput(getGroup(page, 'Band 1'), 'High').fill('0,45');
  await toggleAnalyte(page, 'S/P ratio');
  await pressButton(page, 'Save');
}

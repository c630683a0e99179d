import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage, LAB_USER } from '../../../dev/testing/accountFixtures';
import { pressControl, startApp } from '../../../dev/testing/appDriver';
import { createFakeLab } from '../../../dev/testing/createFakeLab';
import * as resultRowModule from '../../../src/screens/EnterResults/ResultRow';

async function openAnalyteList(sampleCount) {
  const { api, workflow } = createFakeLab();
  const { order } = await workflow.receiveSamples(
    await workflow.submitOrder({ sampleCount }),
  );
  const { fields } = await workflow.lab.get(
    `/lab/samples/${order.samples[0].id}`,
  );
  api
    .respond('GET /lab/worklist', buildPage([{ ...order, isOverdue: false }]))
    .respond(`GET /lab/orders/${order.id}/analytes`, { analytes: fields })
    .respond(`GET /lab/orders/${order.id}/analyte-sheet`, {
      rows: order.samples.map(sample => ({
        sample,
        field: fields[0],
        editRefusal: null,
      })),
    });
  await startApp({ api, user: LAB_USER });
  await pressControl('Worklist', 'tab');
  await pressControl(new RegExp(order.code));
  await pressControl('Enter as a list');
  await screen.findByText(`0 of ${sampleCount} saved`);
}

test('typing re-renders only the edited row of 200 samples', async () => {
  const renderSpy = jest.spyOn(resultRowModule, 'ResultRow');
  await openAnalyteList(200);
  const input = screen.getAllByLabelText('S2 · Cow 2').at(-1);
  renderSpy.mockClear();

  fireEvent.changeText(input, '0');
  fireEvent.changeText(input, '0.4');

  expect(renderSpy.mock.calls.map(([props]) => props.label)).toEqual([
    'S2 · Cow 2',
    'S2 · Cow 2',
  ]);
});

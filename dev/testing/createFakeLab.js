import { FakeServer } from '../fakeServer/FakeServer';
import { FakeApi } from './FakeApi';
import { OrderWorkflow } from './OrderWorkflow';

/** Returns the app's `api` and a `workflow` that share a new FakeServer with `options`. */
export function createFakeLab(options) {
  const server = new FakeServer(options);
  return {
    api: new FakeApi(server),
    workflow: OrderWorkflow.forFakeServer(server),
  };
}

import { buildSamples, createOrder } from './orders';

/** Publishes a biochemistry report of one microchipped dog. */
export function publishCreatinine(client, value) {
  return createOrder(client, {
    status: 'delivered',
    samples: buildSamples(1, {
      species: 'dog',
      animalRef: '981000012345678',
      analysisCodes: ['CHEM-SA'],
    }),
    values: { CREA: value },
  });
}

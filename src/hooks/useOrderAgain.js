import { useNavigation } from '@react-navigation/native';

/**
 * @typedef {object} OrderTemplate
 * @property {string} farmId
 * @property {{species: string, sampleType: string, analysisCodes: string[], animalRef: string, animalId: string|null}[]} samples
 *   In tube order. A null `animalId` marks a lot.
 * @property {{code: string, name: string}[]} [analyses] Names the analyses that have left the catalogue.
 */

/**
 * The wizard applies the template, and asks before it replaces a started draft.
 *
 * @example
 * const orderAgain = useOrderAgain();
 * orderAgain(order);
 *
 * @returns {(template: OrderTemplate) => void}
 */
export function useOrderAgain() {
  const navigation = useNavigation();

  return function orderAgain({ farmId, samples, analyses = [] }) {
    // Navigation state must not hold the samples' results.
    const templateSamples = samples.map(
      ({ species, sampleType, analysisCodes, animalRef, animalId }) => ({
        species,
        sampleType,
        analysisCodes,
        animalRef,
        animalId,
      }),
    );
    navigation.navigate('NewOrder', {
      template: { farmId, samples: templateSamples, analyses },
    });
  };
}

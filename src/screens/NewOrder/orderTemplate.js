import { getGroupKey, STEP } from '../../store/orderDraftSlice';
import { getAnalysisName, removeIncompatibleChoices } from './catalogueFilters';

function groupSamples(templateSamples) {
  const groupsByKey = new Map();
  const samples = templateSamples.map((sample, index) => {
    const { species, sampleType, analysisCodes, animalRef, animalId } = sample;
    const key = getGroupKey(sample);
    if (!groupsByKey.has(key)) {
      const id = templateSamples.length + groupsByKey.size + 1;
      groupsByKey.set(key, { id, species, sampleType, analysisCodes });
    }
    return {
      id: index + 1,
      groupId: groupsByKey.get(key).id,
      animalRef,
      ...(animalId ? { animalId } : { isLot: true }),
    };
  });
  return { samples, groups: [...groupsByKey.values()] };
}

/**
 * Returns the draft properties for `template`, without the analyses that the
 * catalogue no longer offers. `step` is the first one that needs input.
 *
 * @param {import('../../hooks/useOrderAgain').OrderTemplate} template
 */
export function buildTemplateDraft(template, { farms, analyses }) {
  const { samples, groups: orderedGroups } = groupSamples(template.samples);
  const groups = orderedGroups.map(group =>
    removeIncompatibleChoices(analyses, group),
  );
  const removedCodesByGroup = orderedGroups.map((group, index) =>
    group.analysisCodes.filter(
      code => !groups[index].analysisCodes.includes(code),
    ),
  );
  const changedGroup = groups.find(
    (_group, index) => removedCodesByGroup[index].length > 0,
  );
  const stepAfterFarm = changedGroup ? STEP.samples : STEP.dispatch;
  const hasFarm = farms.some(farm => farm.id === template.farmId);
  return {
    step: hasFarm ? stepAfterFarm : STEP.farm,
    farmId: template.farmId,
    groups,
    samples,
    activeGroupId: (changedGroup ?? groups[0]).id,
    lastId: samples.length + groups.length,
    removedAnalysisNames: [...new Set(removedCodesByGroup.flat())].map(code =>
      getAnalysisName([...analyses, ...template.analyses], code),
    ),
  };
}

import { formatCategory } from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { formatTurnaround } from '../../utils/turnaround';

export function listSampleTypes(analyses, species) {
  const sampleTypes = analyses
    .filter(analysis => analysis.species.includes(species))
    .flatMap(analysis => analysis.sampleTypes);
  return [...new Set(sampleTypes)].sort();
}

function listCompatibleAnalyses(analyses, { species, sampleType }) {
  return analyses.filter(
    analysis =>
      analysis.species.includes(species) &&
      analysis.sampleTypes.includes(sampleType),
  );
}

function buildAnalysisOption({ code, name, category, turnaroundDays }) {
  return {
    value: code,
    label: name,
    subtitle: joinDetails(
      formatCategory(category),
      formatTurnaround(turnaroundDays),
    ),
    keywords: code,
  };
}

export function listAnalysisOptions(analyses, group) {
  return listCompatibleAnalyses(analyses, group).map(buildAnalysisOption);
}

/** Returns `group` without the sample type and analyses that the catalogue does not offer for it. */
export function removeIncompatibleChoices(analyses, group) {
  const sampleTypes = listSampleTypes(analyses, group.species);
  const compatibleCodes = listCompatibleAnalyses(analyses, group).map(
    analysis => analysis.code,
  );
  return {
    ...group,
    sampleType: sampleTypes.includes(group.sampleType)
      ? group.sampleType
      : null,
    analysisCodes: group.analysisCodes.filter(code =>
      compatibleCodes.includes(code),
    ),
  };
}

/** Falls back to `code` for an analysis that has left the catalogue. */
export function getAnalysisName(analyses, code) {
  return analyses.find(analysis => analysis.code === code)?.name ?? code;
}

/** The longest turnaround among the analyses of `groups`, or null when there are none. */
export function getTurnaroundDays(analyses, groups) {
  const codes = groups.flatMap(group => group.analysisCodes);
  const dayCounts = analyses
    .filter(analysis => codes.includes(analysis.code))
    .map(analysis => analysis.turnaroundDays);
  return dayCounts.length > 0 ? Math.max(...dayCounts) : null;
}

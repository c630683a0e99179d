export const SPECIES = [
  'cattle',
  'pig',
  'sheep',
  'goat',
  'poultry',
  'horse',
  'dog',
  'cat',
];

const SAMPLE_TYPE_LABELS = {
  edta_blood: 'EDTA blood',
  edta_plasma: 'EDTA plasma',
};
const CATEGORY_LABELS = { molecular: 'Molecular (PCR)' };
const ROLE_LABELS = { vet: 'Veterinarian', lab: 'Lab staff' };
const ORDER_STATUS_LABELS = { awaiting_approval: 'Pending' };

/** Converts a snake_case value to sentence case: "bulk_tank_milk" is "Bulk tank milk". */
export function formatEnumValue(value) {
  const words = value.replace(/_/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function createFormatter(labelOverrides = {}) {
  return value => labelOverrides[value] ?? formatEnumValue(value);
}

export const formatSpecies = createFormatter();
export const formatFlag = createFormatter();
export const formatSampleType = createFormatter(SAMPLE_TYPE_LABELS);
export const formatCategory = createFormatter(CATEGORY_LABELS);
export const formatRole = createFormatter(ROLE_LABELS);
export const formatOrderStatus = createFormatter(ORDER_STATUS_LABELS);

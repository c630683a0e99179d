import { AxeBuilder } from '@axe-core/playwright';

// The other axe rules concern web documents, which the phone app is not.
const RULE_IDS = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
  'svg-img-alt',
];
const MAX_HTML_LENGTH = 160;

function describeNode(ruleId, node) {
  const html = node.html
    .replace(/ (class|style|dir)="[^"]*"/g, '')
    .slice(0, MAX_HTML_LENGTH);
  if (ruleId !== 'color-contrast') {
    return `${ruleId}: ${html}`;
  }
  const { contrastRatio, fgColor, bgColor } = node.any[0].data;
  return `${ruleId} ${contrastRatio} (${fgColor} on ${bgColor}): ${html}`;
}

/** Describes each unlabelled control or image, and each low-contrast text, on `page`. */
export async function listAccessibilityViolations(page) {
  // Legacy mode runs in `page` alone; the default mode opens a second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withRules(RULE_IDS)
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => describeNode(id, node)),
  );
  return [...new Set(descriptions)];
}

/** @param {import('../../api/generated/schemas').LabOrder} order */
export function getPublicationTexts({ amendmentReason, businessName, code }) {
  if (amendmentReason) {
    return {
      action: 'Publish amendment',
      question: 'Publish this amendment?',
      consequence: `It replaces report ${code}. ${businessName} and each veterinarian with access are notified, and see the reason and what changed.`,
      success: 'Amendment published',
    };
  }
  return {
    action: 'Publish report',
    question: 'Publish this report?',
    consequence: `Report ${code} goes to ${businessName} straight away. After that, only an amendment can change it.`,
    success: 'Report published',
  };
}

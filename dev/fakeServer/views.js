// A view holds the fields of every response about its object. The generated
// response schema selects among them.
import { BUSINESS, FARM, LAB_USER } from '../testing/accountFixtures';
import { findAnalysis, hasResultAccess } from './database';
import {
  getApprovalRefusal,
  getCancelRefusal,
  getEditRefusal,
  getPublishRefusal,
  getReceiveRefusal,
  isAllowedToCancel,
} from './statusRules';

export function buildOrderView({ database, user }, order) {
  const { samples, report, status } = order;
  const isJoint = samples.length > 1;
  const isInProgress = status === 'in_progress';
  const hasAccess = hasResultAccess(database, user, order);
  const showsResults = isInProgress && isJoint && hasAccess;
  const codes = new Set(samples.flatMap(sample => sample.analysisCodes));
  const finalSamples = samples.filter(sample => sample.status === 'final');
  return {
    ...order,
    businessId: BUSINESS.id,
    businessName: BUSINESS.name,
    farmName: FARM.name,
    species: samples[0].species,
    analyses: [...codes].map(code => findAnalysis(database, code)),
    sampleCount: samples.length,
    finishedSampleCount: isInProgress ? finalSamples.length : null,
    isJoint,
    createdByName: order.createdBy.displayName,
    createdByRole: order.createdBy.role,
    canCancel: isAllowedToCancel(order, user) && !getCancelRefusal(order),
    canApprove: user.role === 'client' && !getApprovalRefusal(order),
    hasResultAccess: hasAccess,
    reportId: report.publishedAt && hasAccess ? report.id : null,
    draftReportId:
      user.role === 'client' &&
      ['pending', 'in_progress'].includes(order.status)
        ? report.id
        : null,
    samples: samples.map(sample => ({
      ...sample,
      resultCount: sample.results.length,
      results: showsResults && sample.status === 'final' ? sample.results : [],
    })),
  };
}

export function buildLabOrderView(context, order) {
  return {
    ...buildOrderView(context, order),
    reportId: order.report.id,
    comments: order.report.comments,
    amendmentReason: null,
    receiveRefusal: getReceiveRefusal(order),
    editRefusal: getEditRefusal(order),
    publishRefusal: getPublishRefusal(order),
    completeSampleCount: order.samples.filter(
      sample => sample.status === 'processing' && sample.results.length > 0,
    ).length,
  };
}

export function buildReportView(context, order) {
  const orderView = buildOrderView(context, order);
  return {
    ...orderView,
    ...order.report,
    orderId: order.id,
    orderCode: order.code,
    status: 'published',
    revisionNumber: 1,
    businessTaxId: BUSINESS.taxId,
    farmRegCode: FARM.regCode,
    orderedByName: order.createdBy.displayName,
    orderedAt: order.createdAt,
    publishedByName: LAB_USER.displayName,
    attachments: [],
    herdSummaries: [],
    headline: {
      ...orderView,
      animalRef: orderView.isJoint ? null : order.samples[0].animalRef,
      finding: { label: 'See results', severity: 'neutral' },
    },
    samples: order.samples.map(sample => ({
      ...sample,
      results: sample.results.map(result => ({
        ...result,
        provisional: false,
      })),
    })),
  };
}

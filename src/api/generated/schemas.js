// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

import * as v from 'valibot';

/**
 * AnalysisName
 */
export const vAnalysisName = v.object({
  code: v.string(),
  name: v.string(),
});

/**
 * ApprovalRequest
 */
export const vApprovalRequest = v.object({
  shareResults: v.optional(v.boolean(), false),
});

/**
 * AssertionResponse
 */
export const vAssertionResponse = v.object({
  clientDataJSON: v.pipe(v.string(), v.maxLength(20000)),
  authenticatorData: v.pipe(v.string(), v.maxLength(20000)),
  signature: v.pipe(v.string(), v.maxLength(20000)),
  userHandle: v.nullish(v.pipe(v.string(), v.maxLength(20000))),
});

/**
 * Attachment
 */
export const vAttachment = v.object({
  id: v.pipe(v.string(), v.uuid()),
  fileName: v.string(),
  mediaType: v.picklist(['application/pdf', 'image/jpeg']),
  byteCount: v.pipe(v.number(), v.integer()),
  revisionNumber: v.pipe(v.number(), v.integer()),
});

/**
 * AttestationResponse
 */
export const vAttestationResponse = v.object({
  clientDataJSON: v.pipe(v.string(), v.maxLength(20000)),
  attestationObject: v.pipe(v.string(), v.maxLength(20000)),
});

/**
 * BusinessRequest
 */
export const vBusinessRequest = v.object({
  name: v.pipe(v.string(), v.minLength(1), v.maxLength(80)),
  taxId: v.optional(v.pipe(v.string(), v.minLength(0), v.maxLength(40)), ''),
});

/**
 * BusinessSummary
 */
export const vBusinessSummary = v.object({
  id: v.pipe(v.string(), v.uuid()),
  name: v.string(),
  taxId: v.string(),
});

/**
 * CodeRequest
 */
export const vCodeRequest = v.object({
  email: v.pipe(v.string(), v.minLength(3), v.maxLength(254)),
});

/**
 * CodeVerification
 */
export const vCodeVerification = v.object({
  email: v.pipe(v.string(), v.minLength(3), v.maxLength(254)),
  code: v.pipe(v.string(), v.regex(/^[0-9]{6}$/)),
});

/**
 * CommentsRequest
 */
export const vCommentsRequest = v.object({
  comments: v.pipe(v.string(), v.minLength(0), v.maxLength(4000)),
});

/**
 * DispatchOptions
 */
export const vDispatchOptions = v.object({
  earliestDate: v.pipe(v.string(), v.isoDate()),
  latestDate: v.pipe(v.string(), v.isoDate()),
  labName: v.string(),
  labAddress: v.string(),
});

/**
 * FieldError
 */
export const vFieldError = v.object({
  path: v.string(),
  message: v.string(),
});

/**
 * ErrorResponse
 */
export const vErrorResponse = v.object({
  code: v.string(),
  reason: v.string(),
  fields: v.optional(v.array(vFieldError), []),
});

/**
 * FillRemainingRequest
 */
export const vFillRemainingRequest = v.object({
  analysisCode: v.pipe(
    v.string(),
    v.maxLength(20),
    v.regex(/^[A-Z0-9][A-Z0-9_-]*$/),
  ),
  analyteCode: v.pipe(
    v.string(),
    v.maxLength(20),
    v.regex(/^[A-Z0-9][A-Z0-9_-]*$/),
  ),
  value: v.pipe(v.string(), v.minLength(1), v.maxLength(500)),
  sampleIds: v.pipe(
    v.array(v.pipe(v.string(), v.uuid())),
    v.minLength(1),
    v.maxLength(200),
  ),
});

/**
 * Finding
 */
export const vFinding = v.object({
  label: v.string(),
  severity: v.picklist(['abnormal', 'inconclusive', 'normal', 'neutral']),
});

/**
 * Flag
 */
export const vFlag = v.picklist([
  'normal',
  'low',
  'high',
  'positive',
  'negative',
  'inconclusive',
]);

/**
 * Cutoff
 */
export const vCutoff = v.object({
  value: v.number(),
  label: v.string(),
  flag: v.nullable(vFlag),
});

/**
 * DisplayValue
 */
export const vDisplayValue = v.object({
  text: v.string(),
  flag: v.nullable(vFlag),
});

/**
 * FlagBand
 */
export const vFlagBandInput = v.object({
  low: v.nullish(
    v.pipe(v.number(), v.minValue(-1000000000), v.maxValue(1000000000)),
  ),
  high: v.nullish(
    v.pipe(v.number(), v.minValue(-1000000000), v.maxValue(1000000000)),
  ),
  flag: vFlag,
});

/**
 * FlagBand
 */
export const vFlagBandOutput = v.object({
  low: v.nullable(
    v.pipe(v.number(), v.minValue(-1000000000), v.maxValue(1000000000)),
  ),
  high: v.nullable(
    v.pipe(v.number(), v.minValue(-1000000000), v.maxValue(1000000000)),
  ),
  flag: vFlag,
});

/**
 * HistogramBin
 *
 * Values from `start` up to but excluding `end`. A bin never crosses a cut-off.
 */
export const vHistogramBin = v.object({
  label: v.string(),
  flag: v.nullable(vFlag),
  count: v.pipe(v.number(), v.integer()),
  start: v.number(),
  end: v.number(),
});

/**
 * ImportExclusion
 *
 * A row or value that is not imported: refused if it is faulty, otherwise skipped.
 */
export const vImportExclusion = v.object({
  lineNumber: v.pipe(v.number(), v.integer()),
  subject: v.string(),
  reason: v.string(),
  isRefused: v.boolean(),
});

/**
 * ImportOption
 */
export const vImportOption = v.object({
  value: v.string(),
  label: v.string(),
  description: v.optional(v.string(), ''),
});

/**
 * ImportQuestion
 *
 * An ambiguity of the table. A null answer blocks the import.
 */
export const vImportQuestion = v.object({
  id: v.string(),
  prompt: v.string(),
  options: v.array(vImportOption),
  answer: v.nullable(v.string()),
});

/**
 * ImportRow
 */
export const vImportRow = v.object({
  lineNumber: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(1),
    v.maxValue(1000000),
  ),
  cells: v.pipe(
    v.array(v.pipe(v.string(), v.minLength(0), v.maxLength(500))),
    v.maxLength(400),
  ),
});

/**
 * ImportTable
 */
export const vImportTable = v.object({
  rows: v.pipe(v.array(vImportRow), v.maxLength(5000)),
  delimiter: v.nullish(v.pipe(v.string(), v.maxLength(1))),
  answers: v.optional(
    v.record(v.string(), v.pipe(v.string(), v.maxLength(50))),
    {},
  ),
});

/**
 * LabNewsDetail
 */
export const vLabNewsDetail = v.object({
  id: v.pipe(v.string(), v.uuid()),
  title: v.string(),
  imageUrl: v.nullable(v.string()),
  publishedAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  body: v.string(),
  version: v.pipe(v.string(), v.uuid()),
});

/**
 * LiveEventType
 */
export const vLiveEventType = v.picklist([
  'ready',
  'heartbeat',
  'order_changed',
  'links_changed',
  'notification_created',
  'news_changed',
  'catalogue_changed',
  'sessions_revoked',
]);

/**
 * LiveEvent
 *
 * A WebSocket message. It names what changed, and never carries data.
 */
export const vLiveEvent = v.object({
  type: vLiveEventType,
  orderId: v.nullish(v.pipe(v.string(), v.uuid())),
  reportId: v.nullish(v.pipe(v.string(), v.uuid())),
  notificationId: v.nullish(v.pipe(v.string(), v.uuid())),
});

/**
 * NewsDetail
 */
export const vNewsDetail = v.object({
  id: v.pipe(v.string(), v.uuid()),
  title: v.string(),
  imageUrl: v.nullable(v.string()),
  publishedAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  body: v.string(),
});

/**
 * NewsItemRequest
 */
export const vNewsItemRequest = v.object({
  title: v.pipe(v.string(), v.minLength(1), v.maxLength(120)),
  body: v.pipe(v.string(), v.minLength(0), v.maxLength(10000)),
});

/**
 * NewsItemUpdate
 */
export const vNewsItemUpdate = v.object({
  title: v.pipe(v.string(), v.minLength(1), v.maxLength(120)),
  body: v.pipe(v.string(), v.minLength(0), v.maxLength(10000)),
  version: v.nullish(v.pipe(v.string(), v.uuid())),
});

/**
 * NewsSummary
 */
export const vNewsSummary = v.object({
  id: v.pipe(v.string(), v.uuid()),
  title: v.string(),
  imageUrl: v.nullable(v.string()),
  publishedAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
});

/**
 * NotificationSettings
 */
export const vNotificationSettings = v.object({
  alertsEnabled: v.boolean(),
  emailsEnabled: v.boolean(),
});

/**
 * NotificationType
 */
export const vNotificationType = v.picklist([
  'approval_needed',
  'samples_received',
  'report_available_client',
  'report_available_vet',
]);

/**
 * NotificationSummary
 */
export const vNotificationSummary = v.object({
  id: v.pipe(v.string(), v.uuid()),
  type: vNotificationType,
  orderId: v.pipe(v.string(), v.uuid()),
  orderCode: v.string(),
  farmName: v.string(),
  reportId: v.nullable(v.pipe(v.string(), v.uuid())),
  revisionNumber: v.pipe(v.number(), v.integer()),
  read: v.boolean(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  title: v.pipe(v.string(), v.readonly()),
  body: v.pipe(v.string(), v.readonly()),
});

/**
 * OrderAnalyte
 */
export const vOrderAnalyte = v.object({
  analysisCode: v.pipe(
    v.string(),
    v.maxLength(20),
    v.regex(/^[A-Z0-9][A-Z0-9_-]*$/),
  ),
  analyteCode: v.pipe(
    v.string(),
    v.maxLength(20),
    v.regex(/^[A-Z0-9][A-Z0-9_-]*$/),
  ),
  analysisName: v.string(),
  analyteName: v.string(),
});

/**
 * OrderAnalytes
 */
export const vOrderAnalytes = v.object({
  analytes: v.array(vOrderAnalyte),
});

/**
 * OrderCounts
 */
export const vOrderCounts = v.object({
  pending: v.pipe(v.number(), v.integer()),
  inProgress: v.pipe(v.number(), v.integer()),
  delivered: v.pipe(v.number(), v.integer()),
  awaitingApproval: v.pipe(v.number(), v.integer()),
  total: v.pipe(v.number(), v.integer()),
});

/**
 * OrderEventType
 */
export const vOrderEventType = v.picklist([
  'created',
  'approved',
  'rejected',
  'cancelled',
  'started',
  'published',
  'amendment_started',
  'amendment_discarded',
  'samples_received',
  'receipt_undone',
  'sample_corrected',
  'results_entered',
  'samples_finalised',
  'sample_not_tested',
  'sample_reopened',
]);

/**
 * OrderStatus
 */
export const vOrderStatus = v.picklist([
  'awaiting_approval',
  'rejected',
  'pending',
  'in_progress',
  'delivered',
  'cancelled',
]);

/**
 * OutcomeCount
 */
export const vOutcomeCount = v.object({
  outcome: v.union([vFlag, v.picklist(['no_flag', 'not_tested', 'not_final'])]),
  count: v.pipe(v.number(), v.integer()),
});

/**
 * OwnBusiness
 */
export const vOwnBusiness = v.object({
  id: v.pipe(v.string(), v.uuid()),
  name: v.string(),
});

/**
 * Page[BusinessSummary]
 */
export const vPageBusinessSummary = v.object({
  items: v.array(vBusinessSummary),
  nextCursor: v.nullable(v.string()),
});

/**
 * Page[NewsSummary]
 */
export const vPageNewsSummary = v.object({
  items: v.array(vNewsSummary),
  nextCursor: v.nullable(v.string()),
});

/**
 * Page[NotificationSummary]
 */
export const vPageNotificationSummary = v.object({
  items: v.array(vNotificationSummary),
  nextCursor: v.nullable(v.string()),
});

/**
 * PasskeyAssertion
 */
export const vPasskeyAssertion = v.object({
  challengeId: v.pipe(v.string(), v.uuid()),
  credentialId: v.pipe(v.string(), v.minLength(1), v.maxLength(1364)),
  response: vAssertionResponse,
});

/**
 * PasskeyAvailability
 */
export const vPasskeyAvailability = v.object({
  isAvailable: v.boolean(),
});

/**
 * PasskeyOptions
 */
export const vPasskeyOptions = v.object({
  challengeId: v.pipe(v.string(), v.uuid()),
  publicKey: v.record(v.string(), v.unknown()),
});

/**
 * PasskeyRegistration
 */
export const vPasskeyRegistration = v.object({
  challengeId: v.pipe(v.string(), v.uuid()),
  credentialId: v.pipe(v.string(), v.minLength(1), v.maxLength(1364)),
  response: vAttestationResponse,
});

/**
 * PasskeySummary
 */
export const vPasskeySummary = v.object({
  id: v.pipe(v.string(), v.uuid()),
  name: v.string(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  lastUsedAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
});

/**
 * Page[PasskeySummary]
 */
export const vPagePasskeySummary = v.object({
  items: v.array(vPasskeySummary),
  nextCursor: v.nullable(v.string()),
});

/**
 * PreviousValue
 */
export const vPreviousValue = v.object({
  reportId: v.pipe(v.string(), v.uuid()),
  orderId: v.pipe(v.string(), v.uuid()),
  receivedAt: v.pipe(v.string(), v.isoTimestamp()),
  sampleId: v.pipe(v.string(), v.uuid()),
  analysisCode: v.string(),
  analyteCode: v.string(),
  value: v.string(),
  numericValue: v.nullable(v.number()),
  unit: v.string(),
  flag: v.nullable(vFlag),
});

/**
 * PreviousValues
 */
export const vPreviousValues = v.object({
  businessId: v.pipe(v.string(), v.uuid()),
  orderId: v.pipe(v.string(), v.uuid()),
  items: v.array(vPreviousValue),
});

/**
 * ProfileRequest
 */
export const vProfileRequest = v.object({
  displayName: v.pipe(v.string(), v.minLength(1), v.maxLength(80)),
});

/**
 * PushTokenRequest
 */
export const vPushTokenRequest = v.object({
  pushToken: v.pipe(v.string(), v.minLength(1), v.maxLength(500)),
});

/**
 * ReasonRequest
 */
export const vReasonRequest = v.object({
  reason: v.pipe(v.string(), v.minLength(3), v.maxLength(300)),
});

/**
 * RecentAnimal
 */
export const vRecentAnimal = v.object({
  animalId: v.pipe(v.string(), v.uuid()),
  animalRef: v.string(),
  lastOrderCode: v.string(),
  lastOrderedAt: v.pipe(v.string(), v.isoTimestamp()),
});

/**
 * Page[RecentAnimal]
 */
export const vPageRecentAnimal = v.object({
  items: v.array(vRecentAnimal),
  nextCursor: v.nullable(v.string()),
});

/**
 * Registration
 */
export const vRegistration = v.object({
  registrationToken: v.pipe(v.string(), v.minLength(1), v.maxLength(1000)),
  displayName: v.pipe(v.string(), v.minLength(1), v.maxLength(80)),
  role: v.picklist(['client', 'vet']),
});

/**
 * ReportChange
 *
 * One difference between a revision and the revision before it.
 */
export const vReportChange = v.object({
  sampleIndex: v.nullable(v.pipe(v.number(), v.integer())),
  animalRef: v.nullable(v.string()),
  label: v.string(),
  previous: vDisplayValue,
  current: vDisplayValue,
});

/**
 * ReportStatus
 */
export const vReportStatus = v.picklist(['draft', 'published']);

/**
 * ResultEntry
 *
 * Sets a value, marks the analyte as not tested, or, with neither, clears the result.
 */
export const vResultEntryInput = v.object({
  sampleId: v.pipe(v.string(), v.uuid()),
  analysisCode: v.pipe(
    v.string(),
    v.maxLength(20),
    v.regex(/^[A-Z0-9][A-Z0-9_-]*$/),
  ),
  analyteCode: v.pipe(
    v.string(),
    v.maxLength(20),
    v.regex(/^[A-Z0-9][A-Z0-9_-]*$/),
  ),
  version: v.nullable(v.pipe(v.string(), v.uuid())),
  value: v.nullish(v.pipe(v.string(), v.minLength(0), v.maxLength(500))),
  notTestedReason: v.nullish(
    v.pipe(v.string(), v.minLength(3), v.maxLength(300)),
  ),
});

/**
 * ResultEntries
 */
export const vResultEntries = v.object({
  entries: v.pipe(
    v.array(vResultEntryInput),
    v.minLength(1),
    v.maxLength(4000),
  ),
});

/**
 * ResultEntry
 *
 * Sets a value, marks the analyte as not tested, or, with neither, clears the result.
 */
export const vResultEntryOutput = v.object({
  sampleId: v.pipe(v.string(), v.uuid()),
  analysisCode: v.pipe(
    v.string(),
    v.maxLength(20),
    v.regex(/^[A-Z0-9][A-Z0-9_-]*$/),
  ),
  analyteCode: v.pipe(
    v.string(),
    v.maxLength(20),
    v.regex(/^[A-Z0-9][A-Z0-9_-]*$/),
  ),
  version: v.nullable(v.pipe(v.string(), v.uuid())),
  value: v.nullable(v.pipe(v.string(), v.minLength(0), v.maxLength(500))),
  notTestedReason: v.nullable(
    v.pipe(v.string(), v.minLength(3), v.maxLength(300)),
  ),
});

/**
 * ImportValue
 */
export const vImportValue = v.object({
  lineNumber: v.pipe(v.number(), v.integer()),
  sampleIndex: v.pipe(v.number(), v.integer()),
  animalRef: v.string(),
  analysisName: v.string(),
  analyteName: v.string(),
  value: v.string(),
  unit: v.string(),
  flag: v.nullable(vFlag),
  replacedValue: v.nullable(v.string()),
  entry: vResultEntryOutput,
});

/**
 * ImportPreview
 */
export const vImportPreview = v.object({
  refusal: v.nullable(v.string()),
  questions: v.array(vImportQuestion),
  values: v.array(vImportValue),
  exclusions: v.array(vImportExclusion),
});

/**
 * ResultOption
 *
 * A word that is accepted as a result, typed as `value` or as one of `aliases`.
 */
export const vResultOptionInput = v.object({
  value: v.pipe(v.string(), v.minLength(1), v.maxLength(80)),
  flag: v.nullish(vFlag),
  aliases: v.optional(
    v.pipe(
      v.array(v.pipe(v.string(), v.minLength(1), v.maxLength(80))),
      v.maxLength(10),
    ),
    [],
  ),
});

/**
 * ResultOption
 *
 * A word that is accepted as a result, typed as `value` or as one of `aliases`.
 */
export const vResultOptionOutput = v.object({
  value: v.pipe(v.string(), v.minLength(1), v.maxLength(80)),
  flag: v.nullable(vFlag),
  aliases: v.optional(
    v.pipe(
      v.array(v.pipe(v.string(), v.minLength(1), v.maxLength(80))),
      v.maxLength(10),
    ),
    [],
  ),
});

/**
 * ResultType
 */
export const vResultType = v.picklist(['numeric', 'choice', 'text']);

/**
 * ResultDetail
 *
 * One analyte of one sample. Exactly one of `value` and `notTestedReason` is set.
 */
export const vResultDetail = v.object({
  analysisCode: v.string(),
  analyteCode: v.string(),
  analyteName: v.string(),
  resultType: vResultType,
  value: v.nullable(v.string()),
  numericValue: v.nullable(v.number()),
  unit: v.string(),
  refLow: v.nullable(v.number()),
  refHigh: v.nullable(v.number()),
  referenceText: v.string(),
  bands: v.optional(v.array(vFlagBandOutput), []),
  flag: v.nullable(vFlag),
  notTestedReason: v.nullable(v.string()),
  provisional: v.optional(v.boolean(), false),
  enteredAt: v.pipe(v.string(), v.isoTimestamp()),
});

/**
 * Role
 */
export const vRole = v.picklist(['client', 'vet', 'lab']);

/**
 * CustodyEvent
 */
export const vCustodyEvent = v.object({
  type: vOrderEventType,
  actorName: v.string(),
  actorRole: vRole,
  reason: v.nullable(v.string()),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  entryCount: v.pipe(v.number(), v.integer()),
  lastEntryAt: v.pipe(v.string(), v.isoTimestamp()),
});

/**
 * Profile
 */
export const vProfile = v.object({
  id: v.pipe(v.string(), v.uuid()),
  email: v.string(),
  role: vRole,
  displayName: v.string(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  alertsEnabled: v.boolean(),
  emailsEnabled: v.boolean(),
  business: v.nullable(vOwnBusiness),
});

/**
 * SampleSelection
 */
export const vSampleSelection = v.object({
  sampleIds: v.pipe(
    v.array(v.pipe(v.string(), v.uuid())),
    v.minLength(1),
    v.maxLength(200),
  ),
});

/**
 * SampleStatus
 */
export const vSampleStatus = v.picklist([
  'expected',
  'received',
  'processing',
  'final',
  'not_tested',
]);

/**
 * SavedResult
 */
export const vSavedResult = v.object({
  analysisCode: v.string(),
  analyteCode: v.string(),
  analyteName: v.string(),
  resultType: vResultType,
  value: v.nullable(v.string()),
  numericValue: v.nullable(v.number()),
  unit: v.string(),
  refLow: v.nullable(v.number()),
  refHigh: v.nullable(v.number()),
  referenceText: v.string(),
  bands: v.optional(v.array(vFlagBandOutput), []),
  flag: v.nullable(vFlag),
  notTestedReason: v.nullable(v.string()),
  provisional: v.optional(v.boolean(), false),
  enteredAt: v.pipe(v.string(), v.isoTimestamp()),
  sampleId: v.pipe(v.string(), v.uuid()),
  version: v.pipe(v.string(), v.uuid()),
});

/**
 * ResultField
 */
export const vResultField = v.object({
  analysisCode: v.string(),
  analysisName: v.string(),
  analyteCode: v.string(),
  analyteName: v.string(),
  resultType: vResultType,
  isRequired: v.boolean(),
  unit: v.string(),
  referenceText: v.string(),
  options: v.array(v.string()),
  result: v.nullable(vSavedResult),
});

/**
 * ShareRequest
 */
export const vShareRequest = v.object({
  vetUserId: v.pipe(v.string(), v.uuid()),
  isShared: v.boolean(),
});

/**
 * SignedInSession
 */
export const vSignedInSession = v.object({
  token: v.string(),
  user: vProfile,
});

/**
 * CodeVerificationResult
 *
 * Holds `session` for an existing account, and `registrationToken` for a new address.
 */
export const vCodeVerificationResult = v.object({
  session: v.nullable(vSignedInSession),
  registrationToken: v.nullable(v.string()),
});

/**
 * SkippedSamples
 */
export const vSkippedSamples = v.object({
  sampleIndexes: v.array(v.pipe(v.number(), v.integer())),
  reason: v.string(),
});

/**
 * BulkOutcome
 */
export const vBulkOutcome = v.object({
  changedSampleIds: v.array(v.pipe(v.string(), v.uuid())),
  skipped: v.array(vSkippedSamples),
});

/**
 * Species
 */
export const vSpecies = v.picklist([
  'cattle',
  'pig',
  'sheep',
  'goat',
  'poultry',
  'horse',
  'dog',
  'cat',
]);

/**
 * AnalysisSummary
 */
export const vAnalysisSummary = v.object({
  code: v.pipe(v.string(), v.maxLength(20), v.regex(/^[A-Z0-9][A-Z0-9_-]*$/)),
  name: v.pipe(v.string(), v.minLength(1), v.maxLength(80)),
  category: v.pipe(
    v.string(),
    v.maxLength(40),
    v.regex(/^[a-z0-9][a-z0-9_]*$/),
  ),
  species: v.pipe(v.array(vSpecies), v.minLength(1), v.maxLength(8)),
  sampleTypes: v.pipe(
    v.array(
      v.pipe(v.string(), v.maxLength(40), v.regex(/^[a-z0-9][a-z0-9_]*$/)),
    ),
    v.minLength(1),
    v.maxLength(20),
  ),
  turnaroundDays: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(0),
    v.maxValue(120),
  ),
  active: v.optional(v.boolean(), true),
});

/**
 * FarmRequest
 */
export const vFarmRequest = v.object({
  name: v.pipe(v.string(), v.minLength(1), v.maxLength(80)),
  regCode: v.optional(v.pipe(v.string(), v.minLength(0), v.maxLength(40)), ''),
  species: v.pipe(v.array(vSpecies), v.minLength(1), v.maxLength(8)),
});

/**
 * BusinessRegistration
 */
export const vBusinessRegistration = v.object({
  name: v.pipe(v.string(), v.minLength(1), v.maxLength(80)),
  taxId: v.optional(v.pipe(v.string(), v.minLength(0), v.maxLength(40)), ''),
  farm: vFarmRequest,
});

/**
 * FarmSummary
 */
export const vFarmSummary = v.object({
  id: v.pipe(v.string(), v.uuid()),
  businessId: v.pipe(v.string(), v.uuid()),
  businessName: v.string(),
  name: v.string(),
  regCode: v.string(),
  species: v.array(vSpecies),
});

/**
 * LabSample
 */
export const vLabSample = v.object({
  id: v.pipe(v.string(), v.uuid()),
  index: v.pipe(v.number(), v.integer()),
  code: v.string(),
  species: vSpecies,
  animalRef: v.string(),
  animalId: v.nullable(v.pipe(v.string(), v.uuid())),
  sampleType: v.string(),
  analysisCodes: v.array(v.string()),
  status: vSampleStatus,
  receivedAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  notTestedReason: v.nullable(v.string()),
  resultCount: v.pipe(v.number(), v.integer()),
});

/**
 * LabOrder
 *
 * Each refusal says why its action is unavailable, and is null when it is available.
 */
export const vLabOrder = v.object({
  id: v.pipe(v.string(), v.uuid()),
  code: v.string(),
  status: vOrderStatus,
  businessId: v.pipe(v.string(), v.uuid()),
  businessName: v.string(),
  farmId: v.pipe(v.string(), v.uuid()),
  farmName: v.string(),
  species: vSpecies,
  analyses: v.array(vAnalysisName),
  sampleCount: v.pipe(v.number(), v.integer()),
  finishedSampleCount: v.nullable(v.pipe(v.number(), v.integer())),
  isJoint: v.boolean(),
  createdByName: v.string(),
  createdByRole: vRole,
  rejectReason: v.nullable(v.string()),
  dispatchDate: v.pipe(v.string(), v.isoDate()),
  expectedReportDate: v.nullable(v.pipe(v.string(), v.isoDate())),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  notes: v.string(),
  reportId: v.pipe(v.string(), v.uuid()),
  comments: v.string(),
  amendmentReason: v.nullable(v.string()),
  receiveRefusal: v.nullable(v.string()),
  editRefusal: v.nullable(v.string()),
  publishRefusal: v.nullable(v.string()),
  completeSampleCount: v.pipe(v.number(), v.integer()),
  samples: v.array(vLabSample),
});

/**
 * CodeMatch
 */
export const vCodeMatch = v.object({
  order: vLabOrder,
  sampleId: v.nullable(v.pipe(v.string(), v.uuid())),
});

/**
 * OrderMatch
 */
export const vOrderMatch = v.object({
  id: v.pipe(v.string(), v.uuid()),
  code: v.string(),
  status: vOrderStatus,
  businessId: v.pipe(v.string(), v.uuid()),
  businessName: v.string(),
  farmId: v.pipe(v.string(), v.uuid()),
  farmName: v.string(),
  species: vSpecies,
  analyses: v.array(vAnalysisName),
  sampleCount: v.pipe(v.number(), v.integer()),
  finishedSampleCount: v.nullable(v.pipe(v.number(), v.integer())),
  isJoint: v.boolean(),
  createdByName: v.string(),
  createdByRole: vRole,
  rejectReason: v.nullable(v.string()),
  dispatchDate: v.pipe(v.string(), v.isoDate()),
  expectedReportDate: v.nullable(v.pipe(v.string(), v.isoDate())),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  matchedAnimalRefs: v.array(v.string()),
});

/**
 * OrderSample
 *
 * `results` holds provisional results only. Published results are read from the report.
 */
export const vOrderSample = v.object({
  id: v.pipe(v.string(), v.uuid()),
  index: v.pipe(v.number(), v.integer()),
  code: v.string(),
  species: vSpecies,
  animalRef: v.string(),
  animalId: v.nullable(v.pipe(v.string(), v.uuid())),
  sampleType: v.string(),
  analysisCodes: v.array(v.string()),
  status: vSampleStatus,
  receivedAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  notTestedReason: v.nullable(v.string()),
  results: v.optional(v.array(vResultDetail), []),
  withdrawalReason: v.nullable(v.string()),
});

/**
 * OrderSummary
 */
export const vOrderSummary = v.object({
  id: v.pipe(v.string(), v.uuid()),
  code: v.string(),
  status: vOrderStatus,
  businessId: v.pipe(v.string(), v.uuid()),
  businessName: v.string(),
  farmId: v.pipe(v.string(), v.uuid()),
  farmName: v.string(),
  species: vSpecies,
  analyses: v.array(vAnalysisName),
  sampleCount: v.pipe(v.number(), v.integer()),
  finishedSampleCount: v.nullable(v.pipe(v.number(), v.integer())),
  isJoint: v.boolean(),
  createdByName: v.string(),
  createdByRole: vRole,
  rejectReason: v.nullable(v.string()),
  dispatchDate: v.pipe(v.string(), v.isoDate()),
  expectedReportDate: v.nullable(v.pipe(v.string(), v.isoDate())),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
});

/**
 * Page[AnalysisSummary]
 */
export const vPageAnalysisSummary = v.object({
  items: v.array(vAnalysisSummary),
  nextCursor: v.nullable(v.string()),
});

/**
 * Page[FarmSummary]
 */
export const vPageFarmSummary = v.object({
  items: v.array(vFarmSummary),
  nextCursor: v.nullable(v.string()),
});

/**
 * Page[OrderMatch]
 */
export const vPageOrderMatch = v.object({
  items: v.array(vOrderMatch),
  nextCursor: v.nullable(v.string()),
});

/**
 * Page[OrderSummary]
 */
export const vPageOrderSummary = v.object({
  items: v.array(vOrderSummary),
  nextCursor: v.nullable(v.string()),
});

/**
 * Receipt
 */
export const vReceipt = v.object({
  order: vLabOrder,
  receivedSampleIds: v.array(v.pipe(v.string(), v.uuid())),
});

/**
 * ReferenceRange
 */
export const vReferenceRangeInput = v.object({
  low: v.nullish(
    v.pipe(v.number(), v.minValue(-1000000000), v.maxValue(1000000000)),
  ),
  high: v.nullish(
    v.pipe(v.number(), v.minValue(-1000000000), v.maxValue(1000000000)),
  ),
  species: vSpecies,
});

/**
 * AnalyteDefinition
 */
export const vAnalyteDefinitionInput = v.object({
  code: v.pipe(v.string(), v.maxLength(20), v.regex(/^[A-Z0-9][A-Z0-9_-]*$/)),
  name: v.pipe(v.string(), v.minLength(1), v.maxLength(80)),
  resultType: vResultType,
  isRequired: v.optional(v.boolean(), true),
  active: v.optional(v.boolean(), true),
  unit: v.optional(v.pipe(v.string(), v.minLength(0), v.maxLength(20)), ''),
  decimalPlaces: v.optional(
    v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(6)),
    0,
  ),
  minValue: v.nullish(
    v.pipe(v.number(), v.minValue(-1000000000), v.maxValue(1000000000)),
  ),
  maxValue: v.nullish(
    v.pipe(v.number(), v.minValue(-1000000000), v.maxValue(1000000000)),
  ),
  referenceRanges: v.optional(
    v.pipe(v.array(vReferenceRangeInput), v.maxLength(8)),
    [],
  ),
  bands: v.optional(v.pipe(v.array(vFlagBandInput), v.maxLength(10)), []),
  options: v.optional(v.pipe(v.array(vResultOptionInput), v.maxLength(20)), []),
});

/**
 * AnalysisDefinition
 */
export const vAnalysisDefinition = v.object({
  code: v.pipe(v.string(), v.maxLength(20), v.regex(/^[A-Z0-9][A-Z0-9_-]*$/)),
  name: v.pipe(v.string(), v.minLength(1), v.maxLength(80)),
  category: v.pipe(
    v.string(),
    v.maxLength(40),
    v.regex(/^[a-z0-9][a-z0-9_]*$/),
  ),
  species: v.pipe(v.array(vSpecies), v.minLength(1), v.maxLength(8)),
  sampleTypes: v.pipe(
    v.array(
      v.pipe(v.string(), v.maxLength(40), v.regex(/^[a-z0-9][a-z0-9_]*$/)),
    ),
    v.minLength(1),
    v.maxLength(20),
  ),
  turnaroundDays: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(0),
    v.maxValue(120),
  ),
  active: v.optional(v.boolean(), true),
  analytes: v.pipe(
    v.array(vAnalyteDefinitionInput),
    v.minLength(1),
    v.maxLength(60),
  ),
});

/**
 * AnalysisUpdate
 */
export const vAnalysisUpdate = v.object({
  code: v.pipe(v.string(), v.maxLength(20), v.regex(/^[A-Z0-9][A-Z0-9_-]*$/)),
  name: v.pipe(v.string(), v.minLength(1), v.maxLength(80)),
  category: v.pipe(
    v.string(),
    v.maxLength(40),
    v.regex(/^[a-z0-9][a-z0-9_]*$/),
  ),
  species: v.pipe(v.array(vSpecies), v.minLength(1), v.maxLength(8)),
  sampleTypes: v.pipe(
    v.array(
      v.pipe(v.string(), v.maxLength(40), v.regex(/^[a-z0-9][a-z0-9_]*$/)),
    ),
    v.minLength(1),
    v.maxLength(20),
  ),
  turnaroundDays: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(0),
    v.maxValue(120),
  ),
  active: v.optional(v.boolean(), true),
  analytes: v.pipe(
    v.array(vAnalyteDefinitionInput),
    v.minLength(1),
    v.maxLength(60),
  ),
  version: v.nullish(v.pipe(v.string(), v.uuid())),
});

/**
 * ReferenceRange
 */
export const vReferenceRangeOutput = v.object({
  low: v.nullable(
    v.pipe(v.number(), v.minValue(-1000000000), v.maxValue(1000000000)),
  ),
  high: v.nullable(
    v.pipe(v.number(), v.minValue(-1000000000), v.maxValue(1000000000)),
  ),
  species: vSpecies,
});

/**
 * AnalyteDefinition
 */
export const vAnalyteDefinitionOutput = v.object({
  code: v.pipe(v.string(), v.maxLength(20), v.regex(/^[A-Z0-9][A-Z0-9_-]*$/)),
  name: v.pipe(v.string(), v.minLength(1), v.maxLength(80)),
  resultType: vResultType,
  isRequired: v.optional(v.boolean(), true),
  active: v.optional(v.boolean(), true),
  unit: v.optional(v.pipe(v.string(), v.minLength(0), v.maxLength(20)), ''),
  decimalPlaces: v.optional(
    v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(6)),
    0,
  ),
  minValue: v.nullable(
    v.pipe(v.number(), v.minValue(-1000000000), v.maxValue(1000000000)),
  ),
  maxValue: v.nullable(
    v.pipe(v.number(), v.minValue(-1000000000), v.maxValue(1000000000)),
  ),
  referenceRanges: v.optional(
    v.pipe(v.array(vReferenceRangeOutput), v.maxLength(8)),
    [],
  ),
  bands: v.optional(v.pipe(v.array(vFlagBandOutput), v.maxLength(10)), []),
  options: v.optional(
    v.pipe(v.array(vResultOptionOutput), v.maxLength(20)),
    [],
  ),
});

/**
 * ReportHeadline
 *
 * What a list row says about a revision's samples.
 */
export const vReportHeadline = v.object({
  species: vSpecies,
  animalRef: v.nullable(v.string()),
  sampleCount: v.pipe(v.number(), v.integer()),
  finding: vFinding,
});

/**
 * ReportMatch
 */
export const vReportMatch = v.object({
  id: v.pipe(v.string(), v.uuid()),
  orderId: v.pipe(v.string(), v.uuid()),
  orderCode: v.string(),
  businessId: v.pipe(v.string(), v.uuid()),
  businessName: v.string(),
  farmId: v.pipe(v.string(), v.uuid()),
  farmName: v.string(),
  analyses: v.array(vAnalysisName),
  headline: vReportHeadline,
  revisionNumber: v.pipe(v.number(), v.integer()),
  publishedAt: v.pipe(v.string(), v.isoTimestamp()),
  matchedAnimalRefs: v.array(v.string()),
});

/**
 * Page[ReportMatch]
 */
export const vPageReportMatch = v.object({
  items: v.array(vReportMatch),
  nextCursor: v.nullable(v.string()),
});

/**
 * ReportSummary
 */
export const vReportSummary = v.object({
  id: v.pipe(v.string(), v.uuid()),
  orderId: v.pipe(v.string(), v.uuid()),
  orderCode: v.string(),
  businessId: v.pipe(v.string(), v.uuid()),
  businessName: v.string(),
  farmId: v.pipe(v.string(), v.uuid()),
  farmName: v.string(),
  analyses: v.array(vAnalysisName),
  headline: vReportHeadline,
  revisionNumber: v.pipe(v.number(), v.integer()),
  publishedAt: v.pipe(v.string(), v.isoTimestamp()),
});

/**
 * HomeSummary
 */
export const vHomeSummary = v.object({
  counts: vOrderCounts,
  latestReports: v.array(vReportSummary),
  recentRejections: v.array(vOrderSummary),
});

/**
 * Page[ReportSummary]
 */
export const vPageReportSummary = v.object({
  items: v.array(vReportSummary),
  nextCursor: v.nullable(v.string()),
});

/**
 * SampleCorrection
 */
export const vSampleCorrection = v.object({
  reason: v.pipe(v.string(), v.minLength(3), v.maxLength(300)),
  species: vSpecies,
  animalRef: v.pipe(v.string(), v.minLength(1), v.maxLength(60)),
});

/**
 * SampleDetail
 */
export const vSampleDetail = v.object({
  id: v.pipe(v.string(), v.uuid()),
  index: v.pipe(v.number(), v.integer()),
  code: v.string(),
  species: vSpecies,
  animalRef: v.string(),
  animalId: v.nullable(v.pipe(v.string(), v.uuid())),
  sampleType: v.string(),
  analysisCodes: v.array(v.string()),
  status: vSampleStatus,
  receivedAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  notTestedReason: v.nullable(v.string()),
  results: v.optional(v.array(vResultDetail), []),
});

/**
 * AnimalReport
 *
 * One animal's part of a report. `finding` covers only that animal's samples.
 */
export const vAnimalReport = v.object({
  reportId: v.pipe(v.string(), v.uuid()),
  orderId: v.pipe(v.string(), v.uuid()),
  receivedAt: v.pipe(v.string(), v.isoTimestamp()),
  orderCode: v.string(),
  revisionNumber: v.pipe(v.number(), v.integer()),
  analyses: v.array(vAnalysisName),
  finding: vFinding,
  samples: v.array(vSampleDetail),
});

/**
 * AnimalHistory
 */
export const vAnimalHistory = v.object({
  animalRef: v.string(),
  species: vSpecies,
  businessId: v.pipe(v.string(), v.uuid()),
  farmId: v.pipe(v.string(), v.uuid()),
  farmName: v.string(),
  reports: v.array(vAnimalReport),
  isTruncated: v.boolean(),
});

/**
 * SampleRequest
 */
export const vSampleRequest = v.object({
  species: vSpecies,
  animalRef: v.pipe(v.string(), v.minLength(1), v.maxLength(60)),
  animalId: v.nullish(v.pipe(v.string(), v.uuid())),
  isLot: v.optional(v.boolean(), false),
  sampleType: v.pipe(
    v.string(),
    v.maxLength(40),
    v.regex(/^[a-z0-9][a-z0-9_]*$/),
  ),
  analysisCodes: v.pipe(
    v.array(
      v.pipe(v.string(), v.maxLength(20), v.regex(/^[A-Z0-9][A-Z0-9_-]*$/)),
    ),
    v.minLength(1),
    v.maxLength(20),
  ),
});

/**
 * OrderRequest
 */
export const vOrderRequest = v.object({
  idempotencyKey: v.pipe(v.string(), v.minLength(16), v.maxLength(64)),
  farmId: v.pipe(v.string(), v.uuid()),
  dispatchDate: v.pipe(v.string(), v.isoDate()),
  notes: v.optional(v.pipe(v.string(), v.minLength(0), v.maxLength(1000)), ''),
  samples: v.pipe(v.array(vSampleRequest), v.minLength(1), v.maxLength(200)),
});

/**
 * SampleSummary
 */
export const vSampleSummary = v.object({
  id: v.pipe(v.string(), v.uuid()),
  index: v.pipe(v.number(), v.integer()),
  code: v.string(),
  species: vSpecies,
  animalRef: v.string(),
  animalId: v.nullable(v.pipe(v.string(), v.uuid())),
  sampleType: v.string(),
  analysisCodes: v.array(v.string()),
  status: vSampleStatus,
  receivedAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  notTestedReason: v.nullable(v.string()),
});

/**
 * AnalyteSheetRow
 */
export const vAnalyteSheetRow = v.object({
  sample: vSampleSummary,
  field: vResultField,
  editRefusal: v.nullable(v.string()),
});

/**
 * AnalyteSheet
 *
 * One analyte of each sample that it was ordered for, in tube order.
 */
export const vAnalyteSheet = v.object({
  rows: v.array(vAnalyteSheetRow),
});

/**
 * CustodySheet
 *
 * The events of `sample`, oldest first, and all `samples` of its order.
 */
export const vCustodySheet = v.object({
  sample: vSampleSummary,
  samples: v.array(vSampleSummary),
  events: v.array(vCustodyEvent),
});

/**
 * SampleSheet
 *
 * Everything that the result form of one sample shows.
 */
export const vSampleSheet = v.object({
  orderId: v.pipe(v.string(), v.uuid()),
  sample: vSampleSummary,
  fields: v.array(vResultField),
  missingValueCount: v.pipe(v.number(), v.integer()),
  editRefusal: v.nullable(v.string()),
  canCloseAsNotTested: v.boolean(),
  canReopen: v.boolean(),
});

/**
 * SavedAnalysis
 */
export const vSavedAnalysis = v.object({
  code: v.pipe(v.string(), v.maxLength(20), v.regex(/^[A-Z0-9][A-Z0-9_-]*$/)),
  name: v.pipe(v.string(), v.minLength(1), v.maxLength(80)),
  category: v.pipe(
    v.string(),
    v.maxLength(40),
    v.regex(/^[a-z0-9][a-z0-9_]*$/),
  ),
  species: v.pipe(v.array(vSpecies), v.minLength(1), v.maxLength(8)),
  sampleTypes: v.pipe(
    v.array(
      v.pipe(v.string(), v.maxLength(40), v.regex(/^[a-z0-9][a-z0-9_]*$/)),
    ),
    v.minLength(1),
    v.maxLength(20),
  ),
  turnaroundDays: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(0),
    v.maxValue(120),
  ),
  active: v.optional(v.boolean(), true),
  analytes: v.pipe(
    v.array(vAnalyteDefinitionOutput),
    v.minLength(1),
    v.maxLength(60),
  ),
  version: v.pipe(v.string(), v.uuid()),
});

/**
 * StaffMember
 */
export const vStaffMember = v.object({
  id: v.pipe(v.string(), v.uuid()),
  email: v.string(),
  displayName: v.string(),
  active: v.boolean(),
});

/**
 * Page[StaffMember]
 */
export const vPageStaffMember = v.object({
  items: v.array(vStaffMember),
  nextCursor: v.nullable(v.string()),
});

/**
 * StaffRequest
 */
export const vStaffRequest = v.object({
  email: v.pipe(v.string(), v.minLength(3), v.maxLength(254)),
  displayName: v.pipe(v.string(), v.minLength(1), v.maxLength(80)),
});

/**
 * SubmittedSample
 */
export const vSubmittedSample = v.object({
  code: v.string(),
  animalRef: v.string(),
});

/**
 * SubmittedOrder
 */
export const vSubmittedOrder = v.object({
  id: v.pipe(v.string(), v.uuid()),
  code: v.string(),
  status: vOrderStatus,
  isJoint: v.boolean(),
  samples: v.array(vSubmittedSample),
});

/**
 * TimelineEvent
 */
export const vTimelineEvent = v.object({
  type: v.picklist([
    'created',
    'approved',
    'rejected',
    'cancelled',
    'started',
    'published',
  ]),
  actorName: v.string(),
  reason: v.nullable(v.string()),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
});

/**
 * OrderDetail
 */
export const vOrderDetail = v.object({
  id: v.pipe(v.string(), v.uuid()),
  code: v.string(),
  status: vOrderStatus,
  businessId: v.pipe(v.string(), v.uuid()),
  businessName: v.string(),
  farmId: v.pipe(v.string(), v.uuid()),
  farmName: v.string(),
  species: vSpecies,
  analyses: v.array(vAnalysisName),
  sampleCount: v.pipe(v.number(), v.integer()),
  finishedSampleCount: v.nullable(v.pipe(v.number(), v.integer())),
  isJoint: v.boolean(),
  createdByName: v.string(),
  createdByRole: vRole,
  rejectReason: v.nullable(v.string()),
  dispatchDate: v.pipe(v.string(), v.isoDate()),
  expectedReportDate: v.nullable(v.pipe(v.string(), v.isoDate())),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  notes: v.string(),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
  canCancel: v.boolean(),
  canApprove: v.boolean(),
  hasResultAccess: v.boolean(),
  reportId: v.nullable(v.pipe(v.string(), v.uuid())),
  draftReportId: v.nullable(v.pipe(v.string(), v.uuid())),
  timeline: v.array(vTimelineEvent),
  samples: v.array(vOrderSample),
});

/**
 * TrendReport
 */
export const vTrendReport = v.object({
  reportId: v.pipe(v.string(), v.uuid()),
  orderId: v.pipe(v.string(), v.uuid()),
  receivedAt: v.pipe(v.string(), v.isoTimestamp()),
  orderCode: v.string(),
  revisionNumber: v.pipe(v.number(), v.integer()),
  sampleCount: v.pipe(v.number(), v.integer()),
  positiveCount: v.pipe(v.number(), v.integer()),
  inconclusiveCount: v.pipe(v.number(), v.integer()),
});

/**
 * FarmTrend
 */
export const vFarmTrend = v.object({
  businessId: v.pipe(v.string(), v.uuid()),
  farmName: v.string(),
  analysisName: v.string(),
  reports: v.array(vTrendReport),
  isTruncated: v.boolean(),
});

/**
 * UnreadCount
 */
export const vUnreadCount = v.object({
  count: v.pipe(v.number(), v.integer()),
});

/**
 * ValidationError
 */
export const vValidationError = v.object({
  loc: v.array(v.unknown()),
  msg: v.string(),
  type: v.string(),
  input: v.optional(v.unknown()),
  ctx: v.optional(v.record(v.string(), v.unknown())),
});

/**
 * HTTPValidationError
 */
export const vHttpValidationError = v.object({
  detail: v.optional(v.array(vValidationError)),
});

/**
 * ValueCount
 */
export const vValueCount = v.object({
  label: v.string(),
  flag: v.nullable(vFlag),
  count: v.pipe(v.number(), v.integer()),
});

/**
 * Histogram
 */
export const vHistogram = v.object({
  species: v.array(vSpecies),
  unit: v.string(),
  referenceText: v.string(),
  cutoffs: v.array(vCutoff),
  bins: v.array(vHistogramBin),
  unplotted: v.array(vValueCount),
});

/**
 * AnalyteSummary
 */
export const vAnalyteSummary = v.object({
  code: v.string(),
  name: v.string(),
  counts: v.array(vOutcomeCount),
  histograms: v.array(vHistogram),
});

/**
 * HerdSummary
 */
export const vHerdSummary = v.object({
  analysisCode: v.string(),
  sampleCount: v.pipe(v.number(), v.integer()),
  analytes: v.array(vAnalyteSummary),
});

/**
 * ReportDetail
 *
 * A published revision, or the lab's preview of the next one with status `draft`.
 */
export const vReportDetail = v.object({
  id: v.pipe(v.string(), v.uuid()),
  orderId: v.pipe(v.string(), v.uuid()),
  orderCode: v.string(),
  businessId: v.pipe(v.string(), v.uuid()),
  businessName: v.string(),
  farmId: v.pipe(v.string(), v.uuid()),
  farmName: v.string(),
  analyses: v.array(vAnalysisName),
  headline: vReportHeadline,
  revisionNumber: v.pipe(v.number(), v.integer()),
  publishedAt: v.pipe(v.string(), v.isoTimestamp()),
  status: vReportStatus,
  businessTaxId: v.string(),
  farmRegCode: v.string(),
  orderedByName: v.string(),
  orderedAt: v.pipe(v.string(), v.isoTimestamp()),
  dispatchDate: v.pipe(v.string(), v.isoDate()),
  publishedByName: v.string(),
  amendmentReason: v.nullable(v.string()),
  changes: v.optional(v.array(vReportChange), []),
  isSuperseded: v.optional(v.boolean(), false),
  comments: v.string(),
  herdSummaries: v.array(vHerdSummary),
  samples: v.array(vSampleDetail),
  attachments: v.array(vAttachment),
});

/**
 * VetInvitation
 */
export const vVetInvitation = v.object({
  email: v.pipe(v.string(), v.minLength(3), v.maxLength(254)),
  autoShare: v.optional(v.boolean(), false),
});

/**
 * VetLinkSettings
 */
export const vVetLinkSettings = v.object({
  autoShare: v.boolean(),
});

/**
 * VetLinkStatus
 */
export const vVetLinkStatus = v.picklist(['invited', 'active', 'revoked']);

/**
 * VetLinkSummary
 */
export const vVetLinkSummary = v.object({
  id: v.pipe(v.string(), v.uuid()),
  businessId: v.pipe(v.string(), v.uuid()),
  businessName: v.string(),
  ownerName: v.string(),
  email: v.string(),
  vetName: v.nullable(v.string()),
  status: vVetLinkStatus,
  autoShare: v.boolean(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
});

/**
 * Page[VetLinkSummary]
 */
export const vPageVetLinkSummary = v.object({
  items: v.array(vVetLinkSummary),
  nextCursor: v.nullable(v.string()),
});

/**
 * VetShare
 */
export const vVetShare = v.object({
  vetUserId: v.pipe(v.string(), v.uuid()),
  isShared: v.boolean(),
  vetName: v.string(),
  isAutoShared: v.boolean(),
});

/**
 * Page[VetShare]
 */
export const vPageVetShare = v.object({
  items: v.array(vVetShare),
  nextCursor: v.nullable(v.string()),
});

/**
 * WorkCounts
 *
 * Numbers of orders.
 */
export const vWorkCounts = v.object({
  expected: v.pipe(v.number(), v.integer()),
  testing: v.pipe(v.number(), v.integer()),
  readyToPublish: v.pipe(v.number(), v.integer()),
  amending: v.pipe(v.number(), v.integer()),
  overdue: v.pipe(v.number(), v.integer()),
});

/**
 * WorkStage
 */
export const vWorkStage = v.picklist([
  'expected',
  'testing',
  'ready_to_publish',
  'amending',
]);

/**
 * WorklistAnalysis
 *
 * A sample waits from its receipt until it is final or closed as not tested.
 */
export const vWorklistAnalysis = v.object({
  code: v.string(),
  name: v.string(),
  sampleCount: v.pipe(v.number(), v.integer()),
  orderCount: v.pipe(v.number(), v.integer()),
  overdueSampleCount: v.pipe(v.number(), v.integer()),
  earliestDueDate: v.pipe(v.string(), v.isoDate()),
});

/**
 * AnalysisWorklist
 */
export const vAnalysisWorklist = v.object({
  analyses: v.array(vWorklistAnalysis),
});

/**
 * WorklistOrder
 */
export const vWorklistOrder = v.object({
  id: v.pipe(v.string(), v.uuid()),
  code: v.string(),
  status: vOrderStatus,
  businessId: v.pipe(v.string(), v.uuid()),
  businessName: v.string(),
  farmId: v.pipe(v.string(), v.uuid()),
  farmName: v.string(),
  species: vSpecies,
  analyses: v.array(vAnalysisName),
  sampleCount: v.pipe(v.number(), v.integer()),
  finishedSampleCount: v.nullable(v.pipe(v.number(), v.integer())),
  isJoint: v.boolean(),
  createdByName: v.string(),
  createdByRole: vRole,
  rejectReason: v.nullable(v.string()),
  dispatchDate: v.pipe(v.string(), v.isoDate()),
  expectedReportDate: v.nullable(v.pipe(v.string(), v.isoDate())),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  isOverdue: v.boolean(),
});

/**
 * Page[WorklistOrder]
 */
export const vPageWorklistOrder = v.object({
  items: v.array(vWorklistOrder),
  nextCursor: v.nullable(v.string()),
});

export const vDescribeLiveEventliveEventPostWebhookRequest = v.object({
  body: vLiveEvent,
  path: v.optional(v.never()),
  query: v.optional(v.never()),
});

/** @typedef {v.InferOutput<typeof vAnalysisName>} AnalysisName */
/** @typedef {v.InferOutput<typeof vApprovalRequest>} ApprovalRequest */
/** @typedef {v.InferOutput<typeof vAssertionResponse>} AssertionResponse */
/** @typedef {v.InferOutput<typeof vAttachment>} Attachment */
/** @typedef {v.InferOutput<typeof vAttestationResponse>} AttestationResponse */
/** @typedef {v.InferOutput<typeof vBusinessRequest>} BusinessRequest */
/** @typedef {v.InferOutput<typeof vBusinessSummary>} BusinessSummary */
/** @typedef {v.InferOutput<typeof vCodeRequest>} CodeRequest */
/** @typedef {v.InferOutput<typeof vCodeVerification>} CodeVerification */
/** @typedef {v.InferOutput<typeof vCommentsRequest>} CommentsRequest */
/** @typedef {v.InferOutput<typeof vDispatchOptions>} DispatchOptions */
/** @typedef {v.InferOutput<typeof vFieldError>} FieldError */
/** @typedef {v.InferOutput<typeof vErrorResponse>} ErrorResponse */
/** @typedef {v.InferOutput<typeof vFillRemainingRequest>} FillRemainingRequest */
/** @typedef {v.InferOutput<typeof vFinding>} Finding */
/** @typedef {v.InferOutput<typeof vFlag>} Flag */
/** @typedef {v.InferOutput<typeof vCutoff>} Cutoff */
/** @typedef {v.InferOutput<typeof vDisplayValue>} DisplayValue */
/** @typedef {v.InferOutput<typeof vFlagBandInput>} FlagBandInput */
/** @typedef {v.InferOutput<typeof vFlagBandOutput>} FlagBandOutput */
/** @typedef {v.InferOutput<typeof vHistogramBin>} HistogramBin */
/** @typedef {v.InferOutput<typeof vImportExclusion>} ImportExclusion */
/** @typedef {v.InferOutput<typeof vImportOption>} ImportOption */
/** @typedef {v.InferOutput<typeof vImportQuestion>} ImportQuestion */
/** @typedef {v.InferOutput<typeof vImportRow>} ImportRow */
/** @typedef {v.InferOutput<typeof vImportTable>} ImportTable */
/** @typedef {v.InferOutput<typeof vLabNewsDetail>} LabNewsDetail */
/** @typedef {v.InferOutput<typeof vLiveEventType>} LiveEventType */
/** @typedef {v.InferOutput<typeof vLiveEvent>} LiveEvent */
/** @typedef {v.InferOutput<typeof vNewsDetail>} NewsDetail */
/** @typedef {v.InferOutput<typeof vNewsItemRequest>} NewsItemRequest */
/** @typedef {v.InferOutput<typeof vNewsItemUpdate>} NewsItemUpdate */
/** @typedef {v.InferOutput<typeof vNewsSummary>} NewsSummary */
/** @typedef {v.InferOutput<typeof vNotificationSettings>} NotificationSettings */
/** @typedef {v.InferOutput<typeof vNotificationType>} NotificationType */
/** @typedef {v.InferOutput<typeof vNotificationSummary>} NotificationSummary */
/** @typedef {v.InferOutput<typeof vOrderAnalyte>} OrderAnalyte */
/** @typedef {v.InferOutput<typeof vOrderAnalytes>} OrderAnalytes */
/** @typedef {v.InferOutput<typeof vOrderCounts>} OrderCounts */
/** @typedef {v.InferOutput<typeof vOrderEventType>} OrderEventType */
/** @typedef {v.InferOutput<typeof vOrderStatus>} OrderStatus */
/** @typedef {v.InferOutput<typeof vOutcomeCount>} OutcomeCount */
/** @typedef {v.InferOutput<typeof vOwnBusiness>} OwnBusiness */
/** @typedef {v.InferOutput<typeof vPageBusinessSummary>} PageBusinessSummary */
/** @typedef {v.InferOutput<typeof vPageNewsSummary>} PageNewsSummary */
/** @typedef {v.InferOutput<typeof vPageNotificationSummary>} PageNotificationSummary */
/** @typedef {v.InferOutput<typeof vPasskeyAssertion>} PasskeyAssertion */
/** @typedef {v.InferOutput<typeof vPasskeyAvailability>} PasskeyAvailability */
/** @typedef {v.InferOutput<typeof vPasskeyOptions>} PasskeyOptions */
/** @typedef {v.InferOutput<typeof vPasskeyRegistration>} PasskeyRegistration */
/** @typedef {v.InferOutput<typeof vPasskeySummary>} PasskeySummary */
/** @typedef {v.InferOutput<typeof vPagePasskeySummary>} PagePasskeySummary */
/** @typedef {v.InferOutput<typeof vPreviousValue>} PreviousValue */
/** @typedef {v.InferOutput<typeof vPreviousValues>} PreviousValues */
/** @typedef {v.InferOutput<typeof vProfileRequest>} ProfileRequest */
/** @typedef {v.InferOutput<typeof vPushTokenRequest>} PushTokenRequest */
/** @typedef {v.InferOutput<typeof vReasonRequest>} ReasonRequest */
/** @typedef {v.InferOutput<typeof vRecentAnimal>} RecentAnimal */
/** @typedef {v.InferOutput<typeof vPageRecentAnimal>} PageRecentAnimal */
/** @typedef {v.InferOutput<typeof vRegistration>} Registration */
/** @typedef {v.InferOutput<typeof vReportChange>} ReportChange */
/** @typedef {v.InferOutput<typeof vReportStatus>} ReportStatus */
/** @typedef {v.InferOutput<typeof vResultEntryInput>} ResultEntryInput */
/** @typedef {v.InferOutput<typeof vResultEntries>} ResultEntries */
/** @typedef {v.InferOutput<typeof vResultEntryOutput>} ResultEntryOutput */
/** @typedef {v.InferOutput<typeof vImportValue>} ImportValue */
/** @typedef {v.InferOutput<typeof vImportPreview>} ImportPreview */
/** @typedef {v.InferOutput<typeof vResultOptionInput>} ResultOptionInput */
/** @typedef {v.InferOutput<typeof vResultOptionOutput>} ResultOptionOutput */
/** @typedef {v.InferOutput<typeof vResultType>} ResultType */
/** @typedef {v.InferOutput<typeof vResultDetail>} ResultDetail */
/** @typedef {v.InferOutput<typeof vRole>} Role */
/** @typedef {v.InferOutput<typeof vCustodyEvent>} CustodyEvent */
/** @typedef {v.InferOutput<typeof vProfile>} Profile */
/** @typedef {v.InferOutput<typeof vSampleSelection>} SampleSelection */
/** @typedef {v.InferOutput<typeof vSampleStatus>} SampleStatus */
/** @typedef {v.InferOutput<typeof vSavedResult>} SavedResult */
/** @typedef {v.InferOutput<typeof vResultField>} ResultField */
/** @typedef {v.InferOutput<typeof vShareRequest>} ShareRequest */
/** @typedef {v.InferOutput<typeof vSignedInSession>} SignedInSession */
/** @typedef {v.InferOutput<typeof vCodeVerificationResult>} CodeVerificationResult */
/** @typedef {v.InferOutput<typeof vSkippedSamples>} SkippedSamples */
/** @typedef {v.InferOutput<typeof vBulkOutcome>} BulkOutcome */
/** @typedef {v.InferOutput<typeof vSpecies>} Species */
/** @typedef {v.InferOutput<typeof vAnalysisSummary>} AnalysisSummary */
/** @typedef {v.InferOutput<typeof vFarmRequest>} FarmRequest */
/** @typedef {v.InferOutput<typeof vBusinessRegistration>} BusinessRegistration */
/** @typedef {v.InferOutput<typeof vFarmSummary>} FarmSummary */
/** @typedef {v.InferOutput<typeof vLabSample>} LabSample */
/** @typedef {v.InferOutput<typeof vLabOrder>} LabOrder */
/** @typedef {v.InferOutput<typeof vCodeMatch>} CodeMatch */
/** @typedef {v.InferOutput<typeof vOrderMatch>} OrderMatch */
/** @typedef {v.InferOutput<typeof vOrderSample>} OrderSample */
/** @typedef {v.InferOutput<typeof vOrderSummary>} OrderSummary */
/** @typedef {v.InferOutput<typeof vPageAnalysisSummary>} PageAnalysisSummary */
/** @typedef {v.InferOutput<typeof vPageFarmSummary>} PageFarmSummary */
/** @typedef {v.InferOutput<typeof vPageOrderMatch>} PageOrderMatch */
/** @typedef {v.InferOutput<typeof vPageOrderSummary>} PageOrderSummary */
/** @typedef {v.InferOutput<typeof vReceipt>} Receipt */
/** @typedef {v.InferOutput<typeof vReferenceRangeInput>} ReferenceRangeInput */
/** @typedef {v.InferOutput<typeof vAnalyteDefinitionInput>} AnalyteDefinitionInput */
/** @typedef {v.InferOutput<typeof vAnalysisDefinition>} AnalysisDefinition */
/** @typedef {v.InferOutput<typeof vAnalysisUpdate>} AnalysisUpdate */
/** @typedef {v.InferOutput<typeof vReferenceRangeOutput>} ReferenceRangeOutput */
/** @typedef {v.InferOutput<typeof vAnalyteDefinitionOutput>} AnalyteDefinitionOutput */
/** @typedef {v.InferOutput<typeof vReportHeadline>} ReportHeadline */
/** @typedef {v.InferOutput<typeof vReportMatch>} ReportMatch */
/** @typedef {v.InferOutput<typeof vPageReportMatch>} PageReportMatch */
/** @typedef {v.InferOutput<typeof vReportSummary>} ReportSummary */
/** @typedef {v.InferOutput<typeof vHomeSummary>} HomeSummary */
/** @typedef {v.InferOutput<typeof vPageReportSummary>} PageReportSummary */
/** @typedef {v.InferOutput<typeof vSampleCorrection>} SampleCorrection */
/** @typedef {v.InferOutput<typeof vSampleDetail>} SampleDetail */
/** @typedef {v.InferOutput<typeof vAnimalReport>} AnimalReport */
/** @typedef {v.InferOutput<typeof vAnimalHistory>} AnimalHistory */
/** @typedef {v.InferOutput<typeof vSampleRequest>} SampleRequest */
/** @typedef {v.InferOutput<typeof vOrderRequest>} OrderRequest */
/** @typedef {v.InferOutput<typeof vSampleSummary>} SampleSummary */
/** @typedef {v.InferOutput<typeof vAnalyteSheetRow>} AnalyteSheetRow */
/** @typedef {v.InferOutput<typeof vAnalyteSheet>} AnalyteSheet */
/** @typedef {v.InferOutput<typeof vCustodySheet>} CustodySheet */
/** @typedef {v.InferOutput<typeof vSampleSheet>} SampleSheet */
/** @typedef {v.InferOutput<typeof vSavedAnalysis>} SavedAnalysis */
/** @typedef {v.InferOutput<typeof vStaffMember>} StaffMember */
/** @typedef {v.InferOutput<typeof vPageStaffMember>} PageStaffMember */
/** @typedef {v.InferOutput<typeof vStaffRequest>} StaffRequest */
/** @typedef {v.InferOutput<typeof vSubmittedSample>} SubmittedSample */
/** @typedef {v.InferOutput<typeof vSubmittedOrder>} SubmittedOrder */
/** @typedef {v.InferOutput<typeof vTimelineEvent>} TimelineEvent */
/** @typedef {v.InferOutput<typeof vOrderDetail>} OrderDetail */
/** @typedef {v.InferOutput<typeof vTrendReport>} TrendReport */
/** @typedef {v.InferOutput<typeof vFarmTrend>} FarmTrend */
/** @typedef {v.InferOutput<typeof vUnreadCount>} UnreadCount */
/** @typedef {v.InferOutput<typeof vValidationError>} ValidationError */
/** @typedef {v.InferOutput<typeof vHttpValidationError>} HttpValidationError */
/** @typedef {v.InferOutput<typeof vValueCount>} ValueCount */
/** @typedef {v.InferOutput<typeof vHistogram>} Histogram */
/** @typedef {v.InferOutput<typeof vAnalyteSummary>} AnalyteSummary */
/** @typedef {v.InferOutput<typeof vHerdSummary>} HerdSummary */
/** @typedef {v.InferOutput<typeof vReportDetail>} ReportDetail */
/** @typedef {v.InferOutput<typeof vVetInvitation>} VetInvitation */
/** @typedef {v.InferOutput<typeof vVetLinkSettings>} VetLinkSettings */
/** @typedef {v.InferOutput<typeof vVetLinkStatus>} VetLinkStatus */
/** @typedef {v.InferOutput<typeof vVetLinkSummary>} VetLinkSummary */
/** @typedef {v.InferOutput<typeof vPageVetLinkSummary>} PageVetLinkSummary */
/** @typedef {v.InferOutput<typeof vVetShare>} VetShare */
/** @typedef {v.InferOutput<typeof vPageVetShare>} PageVetShare */
/** @typedef {v.InferOutput<typeof vWorkCounts>} WorkCounts */
/** @typedef {v.InferOutput<typeof vWorkStage>} WorkStage */
/** @typedef {v.InferOutput<typeof vWorklistAnalysis>} WorklistAnalysis */
/** @typedef {v.InferOutput<typeof vAnalysisWorklist>} AnalysisWorklist */
/** @typedef {v.InferOutput<typeof vWorklistOrder>} WorklistOrder */
/** @typedef {v.InferOutput<typeof vPageWorklistOrder>} PageWorklistOrder */
/** @typedef {v.InferOutput<typeof vDescribeLiveEventliveEventPostWebhookRequest>} DescribeLiveEventliveEventPostWebhookRequest */

export const SAMPLES_NOTIFICATION = {
  id: '00000000-0000-4000-8000-0000000000e1',
  type: 'samples_received',
  orderId: '00000000-0000-4000-8000-0000000000a1',
  orderCode: 'ZL-2027-000123',
  farmName: 'Millbrook Dairy',
  reportId: null,
  revisionNumber: 0,
  read: false,
  createdAt: '2027-01-08T09:55:00Z',
  title: 'Samples received',
  body: 'Samples of ZL-2027-000123 from Millbrook Dairy are at the lab.',
};

export const REPORT_NOTIFICATION = {
  ...SAMPLES_NOTIFICATION,
  id: '00000000-0000-4000-8000-0000000000e2',
  type: 'report_available_client',
  reportId: '00000000-0000-4000-8000-0000000000c1',
  revisionNumber: 1,
  title: 'Report available',
  body: 'The report for ZL-2027-000123 (Millbrook Dairy) is ready.',
};

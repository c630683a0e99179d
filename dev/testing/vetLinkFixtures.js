import { BUSINESS, CLIENT, FARM, VET } from './accountFixtures';

export const OTHER_FARM = {
  ...FARM,
  id: '00000000-0000-4000-8000-0000000000f2',
  businessId: '00000000-0000-4000-8000-0000000000b2',
  businessName: 'Oakridge Pigs',
  name: 'Oakridge Finishers',
};

export const ACTIVE_LINK = {
  id: '00000000-0000-4000-8000-0000000000a1',
  businessId: BUSINESS.id,
  businessName: BUSINESS.name,
  ownerName: CLIENT.displayName,
  email: VET.email,
  vetName: VET.displayName,
  status: 'active',
  autoShare: false,
  createdAt: '2026-01-05T09:00:00Z',
};

export const INVITATION = { ...ACTIVE_LINK, vetName: null, status: 'invited' };

export const HOME_SUMMARY = {
  counts: {
    pending: 1,
    inProgress: 0,
    delivered: 0,
    awaitingApproval: 1,
    total: 1,
  },
  latestReports: [],
  recentRejections: [],
};

export const BUSINESS = {
  id: '00000000-0000-4000-8000-0000000000b1',
  name: 'Millbrook Farms',
  taxId: 'GB123456789',
};

export const FARM = {
  id: '00000000-0000-4000-8000-0000000000f1',
  businessId: BUSINESS.id,
  businessName: BUSINESS.name,
  name: 'Millbrook Dairy',
  regCode: '12/345/6789',
  species: ['cattle'],
};

export const CLIENT = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'tom@example.com',
  role: 'client',
  displayName: 'Tom Hartley',
  createdAt: '2026-01-05T09:00:00Z',
  business: { id: BUSINESS.id, name: BUSINESS.name },
  alertsEnabled: true,
  emailsEnabled: true,
};

export const VET = {
  ...CLIENT,
  id: '00000000-0000-4000-8000-000000000002',
  email: 'marta@example.com',
  role: 'vet',
  displayName: 'Marta Vidal',
  business: null,
};

export const LAB_USER = {
  ...VET,
  id: '00000000-0000-4000-8000-000000000003',
  email: 'lena@example.com',
  role: 'lab',
  displayName: 'Lena Okafor',
};

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}

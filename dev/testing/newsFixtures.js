export const DRAFT_ITEM = {
  id: '6f1c2a34-5b6d-4e7f-8a90-1b2c3d4e5f60',
  title: 'Bluetongue PCR',
  body: 'Now runs **every weekday**.',
  imageUrl: null,
  publishedAt: null,
  createdAt: '2027-01-07T09:00:00Z',
};

export const PUBLISHED_ITEM = {
  ...DRAFT_ITEM,
  publishedAt: '2027-01-08T09:00:00Z',
};

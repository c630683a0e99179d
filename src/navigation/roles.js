export const CLIENT_ROLES = ['client'];
export const VET_ROLES = ['vet'];
export const CUSTOMER_ROLES = ['client', 'vet'];
export const LAB_ROLES = ['lab'];
export const ALL_ROLES = [...CUSTOMER_ROLES, ...LAB_ROLES];

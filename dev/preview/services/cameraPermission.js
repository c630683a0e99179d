// Set this sessionStorage key to a CameraStatus to preview the other states.
const STATUS_KEY = 'preview:cameraStatus';

const getStatus = async () => sessionStorage.getItem(STATUS_KEY) ?? 'granted';
const grantAccess = async () => sessionStorage.removeItem(STATUS_KEY);

/** @type {import('../../../src/context/ServicesContext').CameraPermission} */
export const cameraPermission = {
  getStatus,
  requestAccess: () => grantAccess().then(getStatus),
  openSettings: grantAccess,
};

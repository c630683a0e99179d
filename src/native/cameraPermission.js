import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
} from 'react-native-permissions';

function getPermissionName() {
  return Platform.OS === 'android'
    ? PERMISSIONS.ANDROID.CAMERA
    : PERMISSIONS.IOS.CAMERA;
}

/** @type {import('../context/ServicesContext').CameraPermission} */
export const cameraPermission = {
  async getStatus() {
    const status = await check(getPermissionName());
    // From check, 'denied' means that the permission can be requested.
    return status === 'denied' ? 'undetermined' : status;
  },
  requestAccess: () => request(getPermissionName()),
  openSettings: () => openSettings('application'),
};

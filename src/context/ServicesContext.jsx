import { createContext, useContext } from 'react';

/**
 * Device features that the entry point hands to `App`. `index.js` passes the
 * adapters in `src/native/`.
 *
 * @typedef {object} Services
 * @property {{ apiUrl: string, appVersion: string }} config `apiUrl` is absolute, with no trailing slash.
 * @property {TokenStore} tokenStore
 * @property {KeyValueStore} keyValueStore
 * @property {NetworkMonitor} networkMonitor
 * @property {FileStorage} fileStorage
 * @property {FilePicker} filePicker
 * @property {PasskeyClient} passkeyClient
 * @property {Clipboard} clipboard
 * @property {PushService} pushService
 * @property {{ hide: () => Promise<void> }} splashScreen
 * @property {CameraPermission} cameraPermission
 * @property {import('react').ComponentType<CodeScannerProps>} CodeScanner
 * @property {import('react').ComponentType<PdfViewProps>} PdfView
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker
 */

/**
 * @typedef {object} TokenStore
 * @property {() => Promise<string | null>} getToken Resolves to null when the keystore is empty or unreadable.
 * @property {(token: string) => Promise<void>} setToken
 * @property {() => Promise<void>} clearToken
 */

/**
 * @typedef {object} KeyValueStore
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {() => Promise<string[]>} getAllKeys
 */

/**
 * @typedef {object} NetworkMonitor
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe
 *   Calls `listener` with the current state and on each change. Returns the unsubscribe function.
 */

/**
 * Private files of the app. A `path` is relative and slash-separated, and its
 * last segment is the file name that a share target sees.
 *
 * @typedef {object} FileStorage
 * @property {(request: { url: string, headers: object, path: string }) => Promise<DownloadResult>} downloadFile
 *   Stores the body only when the status is 200. Rejects on a network failure or timeout.
 * @property {(path: string) => Promise<string | null>} findFile Resolves to the URI of a stored file.
 * @property {(path: string) => Promise<void>} deletePath Deletes a file or directory tree; '' deletes all files.
 * @property {(file: { path: string, mimeType: string }) => Promise<void>} shareFile
 *   Opens the share sheet. Resolves when the user cancels, too.
 * @property {(file: { path: string, mimeType: string }) => Promise<boolean>} exportFile
 *   Saves a copy where the user chooses. Resolves to false when the user cancels.
 */

/**
 * @typedef {object} DownloadResult
 * @property {number} status HTTP status.
 * @property {string | null} uri Local URI when `status` is 200.
 * @property {string | null} errorBody Response text for any other status.
 */

/**
 * @typedef {object} FilePicker
 * @property {(options: { mimeTypes: string[] }) => Promise<PickedFile | null>} pickFile
 *   `mimeTypes` has no wildcards, and only filters the list. Resolves to null when the user cancels.
 */

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {string} mimeType
 * @property {number | null} byteCount Null when the file's provider reports no size.
 * @property {unknown} formValue The value for `FormData.append`.
 * @property {() => Promise<string>} readText Decodes the file as UTF-8.
 */

/**
 * Options and credentials have WebAuthn's JSON form. Both requests resolve to
 * null when the user cancels, and reject with an error whose `code` is
 * 'already_exists', 'no_credentials', 'no_provider' or 'failed'.
 *
 * @typedef {object} PasskeyClient
 * @property {() => Promise<boolean>} isSupported
 * @property {(options: object) => Promise<object | null>} createCredential
 * @property {(options: object) => Promise<object | null>} getCredential
 */

/**
 * @typedef {object} Clipboard
 * @property {() => Promise<string>} getString
 * @property {(text: string) => void} setString
 */

/**
 * @typedef {object} PushService
 * @property {() => Promise<string>} register Resolves to the token of this installation. Never prompts.
 * @property {(listener: (message: PushMessage) => void) => () => void} onMessage Returns the unsubscribe function.
 * @property {(message: PushMessage) => void} deliverMessage
 *   Calls the `onMessage` listeners. With no push vendor, messages come from the WebSocket.
 * @property {() => Promise<PushPermission>} permissionState
 * @property {() => Promise<PushPermission>} requestPermission
 * @property {() => Promise<void>} openSettings Opens the app's notification settings in the system.
 * @property {(message: PushMessage) => Promise<void>} showNotification Displays a local notification.
 * @property {(listener: (target: { id: string, orderId: string, reportId?: string }) => void) => () => void} onNotificationPress
 *   Takes one listener, and replays a press that preceded it. Returns the unsubscribe function.
 * @property {() => Promise<void>} clearNotifications Removes the displayed notifications.
 */

/** @typedef {import('../api/generated/schemas').NotificationSummary} PushMessage */

/** @typedef {'granted' | 'denied' | 'undetermined'} PushPermission */

/**
 * @typedef {object} PdfViewProps
 * @property {string} uri Local URI from `FileStorage`.
 * @property {(page: number, pageCount: number) => void} onPageChange `page` starts at 1.
 * @property {(error: Error) => void} onError
 * @property {object} [style]
 */

/**
 * Asks for a date while it is mounted. Dates are `YYYY-MM-DD` strings.
 *
 * @typedef {object} DatePickerProps
 * @property {string} value
 * @property {string} minimumDate
 * @property {string} maximumDate
 * @property {(date: string) => void} onSelect
 * @property {() => void} onDismiss
 */

/**
 * @typedef {object} CameraPermission
 * @property {() => Promise<CameraStatus>} getStatus Never prompts.
 * @property {() => Promise<CameraStatus>} requestAccess
 * @property {() => Promise<void>} openSettings Opens the app's page in the system settings.
 */

/**
 * 'denied' may be requested again; 'blocked' changes only in the system
 * settings. Android reports both from `requestAccess` only.
 *
 * @typedef {'granted' | 'undetermined' | 'denied' | 'blocked' | 'unavailable'} CameraStatus
 */

/**
 * Runs the camera while it is mounted, and requires the 'granted' status.
 *
 * @typedef {object} CodeScannerProps
 * @property {(code: string) => void} onRead Called repeatedly while a code is in view.
 * @property {() => void} onError The camera failed to start.
 * @property {boolean} isTorchOn
 * @property {object} [style]
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}

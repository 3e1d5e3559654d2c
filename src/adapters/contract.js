/**
 * The device capabilities that an entry passes to `<App adapters={...} />`.
 * `native/` implements them for phones and `web/` for browsers.
 *
 * @typedef {object} Adapters
 * @property {string} apiBaseUrl Ends in `/api`. Absolute on both platforms.
 * @property {import('@react-native-async-storage/async-storage').AsyncStorage} storage
 * @property {Credentials} credentials
 * @property {Network} network
 * @property {Locks} locks
 * @property {Location} location
 * @property {BackgroundTracking} backgroundTracking
 * @property {Photos} photos
 * @property {Documents} documents
 * @property {Links} links
 * @property {Device} device
 * @property {AppUpdates} appUpdates
 * @property {import('react').ComponentType<CameraProps>} Camera
 * @property {import('react').ComponentType<DateTimeInputProps>} DateTimeInput
 * @property {import('react').ComponentType<object>} Map Used only by `components/map/`.
 * @property {import('axios').AxiosAdapter} [httpAdapter] Replaces the HTTP transport.
 * @property {Function} [openSocket] Replaces the Socket.IO client.
 */

/** @typedef {() => void} Unsubscribe */

/**
 * @typedef {object} Credentials
 * @property {boolean} usesCookie True in browsers, where the refresh token is an HttpOnly cookie:
 *   `getRefreshToken` resolves to null and the other methods do nothing.
 * @property {() => Promise<string | null>} getRefreshToken
 * @property {(token: string) => Promise<void>} setRefreshToken
 * @property {() => Promise<void>} clearRefreshToken
 */

/**
 * @typedef {object} Network
 * @property {(listener: (isOnline: boolean) => void) => Unsubscribe} subscribe Reports the current
 *   state, then every change. An undetermined state counts as online.
 */

/**
 * Coordinates browser tabs that share one storage. A phone runs one instance, so it only
 * serializes tasks and never receives a message.
 *
 * @typedef {object} Locks
 * @property {<T>(name: string, task: () => Promise<T>) => Promise<T>} runExclusive Not reentrant.
 * @property {(message: object) => void} broadcast Sends `message` to every other tab.
 * @property {(listener: (message: object) => void) => Unsubscribe} subscribe
 */

/**
 * @typedef {object} Fix
 * @property {number} lat
 * @property {number} lng
 * @property {number} accuracyM
 * @property {number} timestamp When it was measured, in epoch milliseconds. It can be old.
 * @property {boolean} isMocked
 */

/**
 * `approximate`: granted without precise location. `denied`: only the settings can change it.
 *
 * @typedef {'granted' | 'approximate' | 'undetermined' | 'denied'} LocationPermission
 */

/** @typedef {{code: 'denied' | 'servicesOff' | 'unavailable'}} LocationError */

/**
 * @typedef {object} Location
 * @property {() => Promise<LocationPermission>} getPermission Never prompts.
 * @property {() => Promise<LocationPermission>} requestPermission Prompts if the system allows it.
 * @property {(onFix: (fix: Fix) => void, onError?: (error: LocationError) => void) => Unsubscribe}
 *   watch Call it once permission is granted. All subscribers share one device watch, which
 *   reports at least about every 10 s, also when stationary. It has no timeout, and fixes can
 *   follow an error.
 * @property {((reason?: LocationError['code']) => Promise<void>) | null} openSettings Opens the
 *   settings page that resolves `reason`. Null in browsers, which cannot open their settings.
 */

/** @typedef {{title: string, body: string}} NotificationText */

/**
 * @typedef {object} BackgroundTracking
 * @property {boolean} isSupported False in browsers, where the methods do nothing.
 * @property {(text: NotificationText) => Promise<void>} start Keeps `location.watch` reporting in
 *   the background. Call it in the foreground with location permission granted; it rejects
 *   otherwise. Calling it again updates Android's ongoing notification.
 * @property {() => Promise<void>} stop
 * @property {(times: Date[], text: NotificationText) => Promise<void>} setReminders Replaces the
 *   scheduled reminders to open the app. Past times are ignored; `[]` cancels them all.
 */

/**
 * An upright JPEG of at most 1600 px on its long edge, in temporary storage.
 *
 * @typedef {{uri: string}} CapturedImage `uri` is a `file:` or `data:` URI.
 */

/**
 * Durable photo files. Persist the `name` (the photo's UUID), never a URI.
 *
 * @typedef {object} Photos
 * @property {(userId: string, name: string, image: CapturedImage) => Promise<void>} save
 * @property {(userId: string, name: string) => Promise<string | null>} getUri For
 *   `<Image source={{uri}}>`. Null if the file does not exist.
 * @property {(userId: string, name: string) => Promise<FormPart | null>} getFormPart Null if the
 *   file does not exist.
 * @property {(userId: string, name: string) => Promise<void>} remove Idempotent.
 * @property {(blob: Blob) => Promise<string>} convertToUri Returns a `data:` URI for a server photo
 *   downloaded with `responseType: 'blob'`. It is too large for the persisted query cache.
 */

/**
 * The value for `formData.append('file', part)`. Leave the request's Content-Type unset.
 *
 * @typedef {File | {uri: string, name: string, type: string}} FormPart
 */

/**
 * @typedef {object} Documents
 * @property {() => Promise<{name: string, size: number | null, formPart: FormPart} | null>}
 *   pickSpreadsheet Lets the user choose a CSV or Excel file. Null if they cancel.
 * @property {(blob: Blob, fileName: string) => Promise<void>} save Takes a response downloaded with
 *   `responseType: 'blob'`. Phones open the share sheet; browsers download it.
 */

/**
 * Each method rejects if no installed app handles the link.
 *
 * @typedef {object} Links
 * @property {(destination: {lat: number, lng: number, name: string}) => Promise<void>} openDirections
 * @property {(phoneNumber: string) => Promise<void>} openDialer
 * @property {((path: string) => void) | null} openPhoneApp Opens the installed app at a screen's
 *   URL path. Null except in a phone's browser.
 */

/**
 * @typedef {object} Device
 * @property {() => Promise<DeviceDetails>} getDetails Sent with the sign-in request.
 * @property {() => boolean} uses24HourClock
 */

/**
 * @typedef {object} DeviceDetails
 * @property {'ios' | 'android' | 'web'} platform
 * @property {string} model The phone's model or the browser's name.
 * @property {string} osVersion
 * @property {string} appVersion
 */

/**
 * Phones update through their store, so there the listener is never called.
 *
 * @typedef {object} AppUpdates
 * @property {(listener: () => void) => Unsubscribe} subscribe Reports that a version is waiting.
 * @property {() => Promise<void>} apply Reloads into that version. Nothing else ever reloads.
 */

/**
 * Mount it to take one photo, and unmount it in `onCapture` and `onClose`. It handles its own
 * permission and failure states. Browsers require that a press mounts it.
 *
 * @typedef {object} CameraProps
 * @property {string} title What to photograph.
 * @property {(image: CapturedImage) => void} onCapture
 * @property {() => void} onClose Called when the user leaves without a photo.
 */

/**
 * A bordered control as high as a text input. The caller renders the visible label and error.
 *
 * @typedef {object} DateTimeInputProps
 * @property {'date' | 'time'} mode
 * @property {Date | null} value
 * @property {(value: Date) => void} onChange Receives `value` with only its date or its time
 *   replaced, in the device's time zone. A null `value` counts as today at 00:00.
 * @property {string} accessibilityLabel
 * @property {Date} [minimumDate]
 * @property {Date} [maximumDate]
 * @property {boolean} [hasError]
 * @property {boolean} [isDisabled]
 */

export {};

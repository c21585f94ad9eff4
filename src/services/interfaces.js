/**
 * Each entry point builds one Services object and passes it to the store and
 * to App. This file documents the interfaces and exports nothing.
 *
 * @typedef {object} Services
 * @property {Storage} storage
 * @property {Transcriber} transcriber
 * @property {Permissions} permissions
 * @property {Notifications} notifications
 * @property {Files} files
 * @property {{ getText: () => Promise<string> }} clipboard
 * @property {{ play: (event: 'micStart' | 'micStop' | 'save') => void }} haptics
 * @property {{ icloud: CloudStore, gdrive: CloudStore }} cloudStores
 *   CloudStore is documented in `cloud/cloudStore.js`.
 * @property {() => string} getCountryCode The device's region, such as `US`.
 * @property {Function} DateTimePicker A component with the props of
 *   `@react-native-community/datetimepicker`.
 */

/**
 * The part of an AsyncStorage 3 database that the app uses.
 *
 * @typedef {object} Storage
 * @property {() => Promise<string[]>} getAllKeys
 * @property {(keys: string[]) => Promise<Object<string, string | null>>} getMany
 * @property {(valuesByKey: Object<string, string>) => Promise<void>} setMany Atomic.
 * @property {() => Promise<void>} clear
 */

/**
 * On-device speech recognition. A session that is not cancelled ends with
 * exactly one `final` or `error` event; start() and stop() never reject.
 *
 * | Event | Payload |
 * | --- | --- |
 * | `partial` | All text heard so far, across pauses |
 * | `level` | Input volume from 0 to 1 |
 * | `final` | The whole transcript, which may be empty |
 * | `error` | `{ code, text }`, where text is what was heard before the error |
 *
 * Error codes: `permission`, `unsupportedLocale`, `modelMissing`, `interrupted`,
 * `timeout` (30 seconds without a new word), `failed`.
 *
 * @typedef {object} Transcriber
 * @property {() => Promise<boolean>} isAvailable False without an on-device recognizer.
 * @property {(locale: string, options: { hints: string[] }) => Promise<void>} start
 * @property {() => Promise<void>} stop Requests the `final` event.
 * @property {() => Promise<void>} cancel Ends the session without an event.
 * @property {(locale: string) => Promise<void>} downloadModel The remedy for `modelMissing`, which only Android reports.
 * @property {(event: string, listener: Function) => () => void} addListener
 *   Returns the function that removes the listener.
 */

/**
 * @typedef {'undetermined' | 'granted' | 'denied'} PermissionStatus
 *
 * @typedef {object} Permissions
 * @property {() => Promise<PermissionStatus>} checkMicrophone Includes speech recognition on iOS.
 * @property {() => Promise<PermissionStatus>} requestMicrophone
 * @property {() => Promise<PermissionStatus>} checkNotifications
 * @property {() => Promise<PermissionStatus>} requestNotifications
 * @property {() => Promise<void>} openSettings
 */

/**
 * Local notifications. No title or body names a client or project.
 *
 * @typedef {object} TimerNotification
 * @property {string} id
 * @property {string} entryId
 * @property {string} title
 * @property {string} body
 * @property {'running' | 'paused' | 'needsReview'} status Selects the buttons.
 * @property {number | null} chronometerStartMs Null unless status is `running`.
 *
 * @typedef {object} Reminder
 * @property {string} id
 * @property {string} projectId
 * @property {string} title
 * @property {string} body
 * @property {number} fireAtMs Must be in the future.
 *
 * @typedef {{ actionId: 'pause' | 'resume' | 'stop', entryId: string }} TimerAction
 *
 * @typedef {object} Notifications
 * @property {() => Promise<string[]>} listIds The ids that are displayed or scheduled.
 * @property {(notification: TimerNotification) => Promise<void>} showTimer
 * @property {(reminder: Reminder) => Promise<void>} scheduleReminder
 * @property {(ids: string[]) => Promise<void>} cancel
 * @property {(handler: (action: TimerAction) => Promise<void>) => void} setTimerActionHandler
 *   In the background, the app keeps running until the handler's promise settles.
 * @property {(listener: (projectId: string) => void) => () => void} addProjectOpenListener
 *   Reports each tapped reminder. A tap that came before any listener, such as
 *   the one that launched the app, goes to the first listener. The project may
 *   no longer exist. Returns the function that removes the listener.
 */

/**
 * @typedef {object} Files
 * @property {(file: { fileName: string, mimeType: string, content: string }) => Promise<void>} shareFile
 *   Writes a cache file and opens the share sheet. Cancelling is not an error.
 * @property {(message: string) => Promise<void>} shareText
 * @property {(options: { maxBytes: number }) => Promise<string | null>} pickTextFile
 *   Resolves null when cancelled. Rejects with `error.code === 'tooLarge'`,
 *   before reading, when the file exceeds maxBytes.
 * @property {() => Promise<void>} clearSharedFiles Removes the cache files of earlier shares.
 */

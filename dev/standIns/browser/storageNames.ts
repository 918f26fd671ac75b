/** The localStorage key of the device state. */
export const DEVICE_STATE_KEY = 'nitida-device';
/** The IndexedDB database behind AsyncStorage. */
export const APP_DATABASE_NAME = 'nitida';
/** The Cache Storage cache that holds the app's photo directory. */
export const PHOTO_CACHE_NAME = 'nitida-photos';

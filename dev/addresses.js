export const DEFAULT_SERVER_PORT = 8000;
export const METRO_PORT = 8081;
export const PREVIEW_PORT = 5173;
export const PUBLISHER_PORT = 8100;
export const PUBLISHER_URL = `http://127.0.0.1:${PUBLISHER_PORT}`;

/** The sample publisher stands in for this measurement service in the preview. */
export const TRACKER_PREFIX = 'http://dts.podtrac.com/redirect.mp3/';

import axios from 'axios';

/** Some publishers refuse the default agents of OkHttp and of the player library. */
export const USER_AGENT = 'Milepost/1.0';

export const http = axios.create({
  adapter: 'xhr',
  headers: { 'User-Agent': USER_AGENT },
  // React Native sends stored cookies by default, which would identify the listener.
  withCredentials: false,
});

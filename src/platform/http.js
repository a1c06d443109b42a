import axios from 'axios';
import {
  MAX_AUTHORIZED_REDIRECTS,
  wereCredentialsDropped,
} from './droppedCredentials';

/** Some publishers refuse the default agents of OkHttp and of the player library. */
export const USER_AGENT = 'Milepost/1.0';

export const http = axios.create({
  adapter: 'xhr',
  headers: { 'User-Agent': USER_AGENT },
  // React Native sends stored cookies by default, which would identify the listener.
  withCredentials: false,
});

function repeatWithCredentials(error) {
  if (!error.response) {
    throw error;
  }
  const { config, request, status } = error.response;
  const { url, headers, redirectCount = 0 } = config;
  const finalUrl = request.responseURL;
  const shouldRepeat =
    headers.has('Authorization') &&
    wereCredentialsDropped({ url, finalUrl, status }) &&
    redirectCount < MAX_AUTHORIZED_REDIRECTS;
  if (!shouldRepeat) {
    throw error;
  }
  return http({ ...config, url: finalUrl, redirectCount: redirectCount + 1 });
}

http.interceptors.response.use(null, repeatWithCredentials);

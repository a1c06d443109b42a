const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const MAX_REDIRECT_COUNT = 20;

/**
 * Fetches `url`, and awaits `checkUrl(url)` before each request of the redirect
 * chain. The Authorization header goes only to the first URL's origin.
 */
export async function fetchWithRedirects(url, options, checkUrl) {
  const headers = new Headers(options.headers);
  let currentUrl = new URL(url);

  for (let count = 0; count <= MAX_REDIRECT_COUNT; count += 1) {
    await checkUrl(currentUrl.href);
    const response = await fetch(currentUrl.href, {
      ...options,
      headers,
      redirect: 'manual',
    });
    const location = response.headers.get('Location');
    if (!REDIRECT_STATUSES.includes(response.status) || !location) {
      return response;
    }
    await response.body?.cancel();
    const nextUrl = new URL(location, currentUrl);
    if (nextUrl.origin !== currentUrl.origin) {
      headers.delete('Authorization');
    }
    currentUrl = nextUrl;
  }
  throw new TypeError(`${url} redirects more than ${MAX_REDIRECT_COUNT} times`);
}

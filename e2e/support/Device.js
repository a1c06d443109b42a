import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launchChromium } from './launchChromium';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const WORKBENCH_VIEWPORT = { width: 1600, height: 920 };
const START_TIMEOUT_MS = 45000;

/** One phone: a Chromium profile that keeps the app's data until `dispose`. */
export class Device {
  /** The app's page. `open` and `restart` keep it, so locators stay valid. */
  page = null;
  /** Every request and WebSocket except the preview's own files. */
  requests = [];
  pageErrors = [];

  #profileDirectory = mkdtempSync(join(tmpdir(), 'milepost-device-'));
  #publisher;
  #serverUrl;
  #options;

  constructor({ publisher, serverUrl }, options = {}) {
    this.#publisher = publisher;
    this.#serverUrl = serverUrl;
    this.#options = options;
  }

  async launchBrowser() {
    const { hasFrame, contextOptions } = this.#options;
    const context = await launchChromium(this.#profileDirectory, {
      viewport: hasFrame ? WORKBENCH_VIEWPORT : PHONE_VIEWPORT,
      hasTouch: true,
      locale: 'en-US',
      timezoneId: 'UTC',
      ...contextOptions,
    });
    [this.page] = context.pages();
    context.on('request', request =>
      this.#recordRequest(request.method(), request.url()),
    );
    this.page.on('websocket', socket =>
      this.#recordRequest('GET', socket.url()),
    );
    this.page.on('pageerror', error =>
      this.pageErrors.push(error.stack || error.message),
    );
  }

  #recordRequest(method, requestUrl) {
    const { host, pathname, protocol, searchParams } = new URL(requestUrl);
    if (pathname === '/proxy') {
      this.requests.push({ method, url: searchParams.get('url') });
    } else if (
      /^(http|ws)/.test(protocol) &&
      host !== new URL(process.env.PREVIEW_URL).host
    ) {
      this.requests.push({ method, url: requestUrl });
    }
  }

  /** Starts the app. `switches` apply before its services start. */
  async open({ switches, ...parameters } = {}) {
    const query = new URLSearchParams({
      frame: this.#options.hasFrame ? 'phone' : 'none',
      server: this.#serverUrl,
      publisher: this.#publisher.url,
      switches: JSON.stringify(switches ?? null),
      ...parameters,
    });
    await this.page.goto(`${process.env.PREVIEW_URL}/?${query}`);
    await this.page
      .waitForFunction(() => Boolean(window.milepost), null, {
        timeout: START_TIMEOUT_MS,
      })
      .catch(cause => {
        throw new Error(`The app did not start: ${this.pageErrors}`, { cause });
      });
  }

  /** Ends the app without notice, as the operating system does. */
  async close() {
    await this.page.goto('about:blank');
  }

  async restart(parameters) {
    await this.close();
    await this.open(parameters);
  }

  /** Restarts Chromium on the same profile, which replaces `page`. */
  async restartBrowser() {
    await this.page.context().close();
    await this.launchBrowser();
    await this.open();
  }

  async dispose() {
    await this.page?.context().close();
    rmSync(this.#profileDirectory, { recursive: true, maxRetries: 5 });
  }

  /** Runs `callback({services, platform, switches}, argument)` in the page. */
  async evaluate(callback, argument) {
    const handle = await this.page.evaluateHandle(() => window.milepost);
    return handle.evaluate(callback, argument);
  }

  setSwitches(changes) {
    return this.evaluate(
      ({ switches }, values) => switches.set(values),
      changes,
    );
  }

  /** Subscribes to sample shows without the UI, and returns their podcast ids. */
  subscribe(...slugs) {
    const feedUrls = slugs.map(slug => this.#publisher.getShow(slug).feedUrl);
    return this.evaluate(async ({ services: { feeds, library } }, urls) => {
      const podcastIds = [];
      for (const url of urls) {
        const podcastId = await feeds.addFeed(url);
        await feeds.refreshPodcast(podcastId);
        await library.subscribe(podcastId);
        podcastIds.push(podcastId);
      }
      return podcastIds;
    }, feedUrls);
  }

  /** Returns rows as arrays. */
  querySql(sql, params = []) {
    return this.evaluate(
      ({ platform }, query) => platform.database.executeSql(...query),
      [sql, params],
    );
  }

  async getEpisodeId(title) {
    const [row] = await this.querySql(
      'select id from episodes where title = ?',
      [title],
    );
    if (!row) {
      throw new Error(`The device has no episode with the title "${title}"`);
    }
    return row[0];
  }

  /** Starts an episode without the UI, and resolves once its audio plays. */
  async playEpisode(title, options) {
    await this.evaluate(
      ({ services }, args) => services.playback.playEpisode(...args),
      [await this.getEpisodeId(title), options],
    );
    await this.page.waitForFunction(
      () => window.milepost.platform.player.getSnapshot().state === 'playing',
    );
  }

  /** Reads the real audio element. */
  getAudio() {
    return this.page.locator('audio').evaluate(audio => ({
      url: audio.src,
      isPlaying: !audio.paused && audio.readyState >= audio.HAVE_FUTURE_DATA,
      isFromFile: audio.src.startsWith('blob:'),
      positionSec: audio.currentTime,
      durationSec: audio.duration,
      rate: audio.playbackRate,
      volume: audio.volume,
    }));
  }

  /** Moves the audio element, as if the listener had listened up to `positionSec`. */
  setAudioPosition(positionSec) {
    return this.page.locator('audio').evaluate((audio, currentTime) => {
      audio.currentTime = currentTime;
    }, positionSec);
  }

  /** Sends a headset, lock-screen or steering-wheel command. */
  sendRemote(command, details) {
    return this.evaluate(
      ({ platform }, args) => platform.player.sendRemote(...args),
      [command, details],
    );
  }

  openLink(url) {
    return this.evaluate(
      ({ platform }, link) => platform.links.receiveUrl(link),
      url,
    );
  }

  /** Clicks `button`, and answers the file picker with `{name, content}`. */
  async pickFile(button, { name, content }) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      button.click(),
    ]);
    const mimeType = 'application/octet-stream';
    await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
  }

  /** Clicks `button`, and returns the `{fileName, mimeType, text}` that the app shares. */
  async receiveSharedFile(button) {
    await Promise.all([this.page.waitForEvent('download'), button.click()]);
    return this.evaluate(({ platform }) => platform.share.sharedFiles.at(-1));
  }
}

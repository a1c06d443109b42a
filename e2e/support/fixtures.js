import { test as base, expect } from '@playwright/test';
import { startPublisher } from '../../dev/publisher/startPublisher';
import { Device } from './Device';
import { findFreePort, startServer } from './startServer';

export { expect };

export const test = base.extend({
  // The server's directory holds feed URLs, so a worker's publishers share one port.
  publisherPort: [
    async ({}, provide) => provide(await findFreePort()),
    { scope: 'worker' },
  ],

  server: [
    async ({ publisherPort }, provide) => {
      const server = await startServer(`http://127.0.0.1:${publisherPort}`);
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120000 },
  ],

  async publisher({ publisherPort }, provide) {
    const publisher = await startPublisher({ port: publisherPort });
    await provide(publisher);
    await publisher.close();
  },

  /** `createDevice({hasFrame, contextOptions, ...parameters})` returns a device with the app open. */
  async createDevice({ publisher, server }, provide, testInfo) {
    const devices = [];
    await provide(async ({ hasFrame, contextOptions, ...parameters } = {}) => {
      const device = new Device(
        { publisher, serverUrl: server.url },
        { hasFrame, contextOptions },
      );
      devices.push(device);
      await device.launchBrowser();
      await device.open(parameters);
      return device;
    });

    for (const [index, device] of devices.entries()) {
      if (testInfo.status !== testInfo.expectedStatus) {
        const path = testInfo.outputPath(`device-${index + 1}.png`);
        // A crashed page has no screenshot, and must still be disposed.
        await device.page?.screenshot({ path }).catch(() => {});
      }
      await device.dispose();
    }
    const pageErrors = devices.flatMap(device => device.pageErrors);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  device: async ({ createDevice }, provide) => provide(await createDevice()),
  page: ({ device }, provide) => provide(device.page),
});

import { startFixtureServer } from '../support/startFixtureServer';
import {
  installNativeModules,
  OFFLINE,
  WIFI,
} from './support/installNativeModules';

function setUpPlatform(options) {
  const native = installNativeModules(options);
  const { createPlatform } = require('../../src/platform/createPlatform');
  return { ...native, ...createPlatform() };
}

describe('config', () => {
  test.each([
    [{ os: 'android', isAutomotive: true }, true],
    [{ os: 'android', isAutomotive: false }, false],
    [{ os: 'ios' }, false],
  ])('the build %j has isAutomotive %s', (options, expected) => {
    installNativeModules(options);
    const { getConfig } = require('../../src/platform/config');
    expect(getConfig().isAutomotive).toBe(expected);
  });
});

describe('database', () => {
  test('a select returns its rows as arrays', async () => {
    const { database } = setUpPlatform();
    expect(await database.executeSql('select ?, 2', ['a'])).toEqual([['a', 2]]);
  });
});

describe('http', () => {
  test('a redirected request exposes its final URL and bytes', async () => {
    const server = await startFixtureServer({
      '/old': { status: 301, headers: { Location: '/new' } },
      '/new': { body: 'rss' },
    });
    const { http } = setUpPlatform();
    const response = await http.get(server.getUrl('/old'), {
      responseType: 'arraybuffer',
    });
    expect(response.request.responseURL).toBe(server.getUrl('/new'));
    expect(Buffer.from(response.data).toString()).toBe('rss');
  });

  test('a request names the app and sends no cookies', async () => {
    const server = await startFixtureServer({ '/feed': { body: 'rss' } });
    const { http, modules } = setUpPlatform();
    await http.get(server.getUrl('/feed'));
    expect(modules.Networking.sendRequest.mock.calls[0][0]).toMatchObject({
      headers: { 'user-agent': 'Milepost/1.0' },
      withCredentials: false,
    });
  });
});

describe('keystore', () => {
  test('a stored value reads back', async () => {
    const { keystore } = setUpPlatform();
    await keystore.set('token', 'secret');
    expect(await keystore.get('token')).toBe('secret');
  });

  test('a removed value reads as null', async () => {
    const { keystore } = setUpPlatform();
    await keystore.set('token', 'secret');
    await keystore.remove('token');
    expect(await keystore.get('token')).toBeNull();
  });

  test('a value is readable while locked, on this device only', async () => {
    const { keystore, modules } = setUpPlatform();
    await keystore.set('token', 'secret');
    const { setGenericPasswordForOptions } = modules.RNKeychainManager;
    expect(setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });
});

describe('network', () => {
  const metered = {
    isConnected: true,
    details: { isConnectionExpensive: true },
  };

  test.each([
    ['Wi-Fi', WIFI, true, true],
    ['a metered hotspot', { ...metered, type: 'wifi' }, true, false],
    ['cellular', { ...metered, type: 'cellular' }, true, false],
    ['no network', OFFLINE, false, false],
    ['an unknown state', { type: 'unknown', isConnected: null }, true, false],
  ])('%s maps to its flags', async (_, networkState, isConnected, isWifi) => {
    const { network } = setUpPlatform({ networkState });
    expect(await network.getState()).toEqual({ isConnected, isWifi });
  });

  test('a native change reaches the subscriber', async () => {
    const { network, emit } = setUpPlatform();
    const listener = jest.fn();
    await network.getState();
    network.subscribe(listener);
    emit('netInfo.networkStatusDidChange', OFFLINE);
    expect(listener).toHaveBeenLastCalledWith({
      isConnected: false,
      isWifi: false,
    });
  });

  test('reading the state contacts no reachability server', async () => {
    const fetchSpy = jest
      .spyOn(global, 'fetch')
      .mockReturnValue(new Promise(() => {}));
    await setUpPlatform({ os: 'ios' }).network.getState();
    expect(fetchSpy).not.toHaveBeenCalled();
    fetchSpy.mockRestore();
  });
});

describe('lifecycle', () => {
  test('"inactive" between "active" and "background" is not a change', () => {
    const { lifecycle, emit } = setUpPlatform({ appState: 'active' });
    const listener = jest.fn();
    lifecycle.subscribe(listener);
    emit('appStateDidChange', 'inactive');
    emit('appStateDidChange', 'background');
    expect(listener.mock.calls).toEqual([[false]]);
  });
});

describe('Android car', () => {
  test('changed list ids reach the media service', async () => {
    const { car, trackPlayer } = setUpPlatform();
    await car.notifyListsChanged(['queue']);
    expect(trackPlayer.getSnapshot().options.android.changedListIds).toEqual([
      'queue',
    ]);
  });

  test('an error message is sent once, not with later options', async () => {
    const { car, modules } = setUpPlatform();
    await car.showError('No connection.');
    await car.notifyListsChanged(['queue']);
    const { calls } = modules.TrackPlayer.updateOptions.mock;
    expect(calls.map(([options]) => options.android.errorMessage)).toEqual([
      'No connection.',
      undefined,
    ]);
  });

  test('the initial "not connected" is not a disconnection', () => {
    const { car, emit } = setUpPlatform();
    const states = [];
    car.subscribe(({ isConnected }) => states.push(isConnected));
    [false, true, false].forEach(value => emit('carConnectionChanged', value));
    expect(states).toEqual([true, false]);
  });
});

describe('image', () => {
  test('a URI renders as a covering native image', () => {
    const { Image } = setUpPlatform();
    const { render } = require('@testing-library/react-native/pure');
    const { root } = render(<Image uri="https://roads.example/a.png" />);
    const source = { uri: 'https://roads.example/a.png' };
    expect(root.children[0].findByType('FastImageView').props).toMatchObject({
      source,
      resizeMode: 'cover',
    });
  });
});

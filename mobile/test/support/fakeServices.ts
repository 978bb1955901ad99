import { Image } from 'react-native';
import { createElement } from 'react';
import initializeSqlJs from 'sql.js';
import { createMemoryFileStore } from '../../../dev/stand-ins/memoryFileStore';
import { createSqlJsDatabase } from '../../../dev/stand-ins/sqlJsDatabase';
import type { KeyValueStorage, NetworkState, Services } from '../../src/native/services';
import { createFakeHttp } from './fakeHttp';
import { FakeSocket } from './fakeSocket';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export async function createEmptyDatabase() {
  return createSqlJsDatabase(new (await initializeSqlJs()).Database());
}

/** A phone on Wi-Fi with location refused. A second runtime on the same services is a relaunch. */
export async function createFakeDevice(overrides: Partial<Services> = {}) {
  const http = createFakeHttp();
  const sockets: FakeSocket[] = [];
  const networkListeners = new Set<(state: NetworkState) => void>();
  let networkState = { isConnected: true, isWifi: true };
  let timeMs = Date.parse('2027-05-18T10:00+02:00');

  const services: Services = {
    apiUrl: 'http://127.0.0.1:1',
    portalUrl: 'http://127.0.0.1:2',
    httpAdapter: http.adapter,
    openSocket(url) {
      const socket = new FakeSocket(url);
      sockets.push(socket);
      return socket;
    },
    database: await createEmptyDatabase(),
    files: createMemoryFileStore(),
    settingsStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    location: { watchPosition: () => () => undefined },
    permissions: {
      getStatus: async () => 'refused',
      request: async () => 'refused',
      openSettings: jest.fn(),
    },
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(networkState);
        return () => void networkListeners.delete(listener);
      },
    },
    photoPicker: {
      takePhoto: async () => [],
      pickPhotos: async () => [],
      resizePhoto: async (photo) => photo,
    },
    ImageView: ({ uri, accessibilityLabel }) =>
      createElement(Image, { source: { uri }, accessibilityLabel }),
    clearImageCaches: jest.fn(async () => undefined),
    notifications: { display: jest.fn(), subscribeToPress: () => () => undefined },
    OnlineMap: null,
    device: { platform: 'android', appVersion: '1.0.0', preferredLanguageTags: ['en-GB'] },
    links: { openUrl: jest.fn(async () => undefined) },
    share: { shareText: jest.fn(), shareFile: jest.fn() },
    clock: { getTimeMs: () => timeMs },
    safeAreaMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, bottom: 34, left: 0, right: 0 },
    },
    ...overrides,
  };

  return {
    services,
    http,
    sockets,
    setNetwork(state: NetworkState) {
      networkState = state;
      networkListeners.forEach((listener) => listener(state));
    },
    setTime(isoTime: string) {
      timeMs = Date.parse(isoTime);
    },
  };
}

export type FakeDevice = Awaited<ReturnType<typeof createFakeDevice>>;

import { rmSync } from 'node:fs';
import type { Person } from '../support/people';
import type { Backend } from './backend';
import { newDevice, type Device } from './device';
import { phoneDriver } from './driver';

export const backend = (): Promise<Backend> => globalThis.outside.backend();

const disks = new Set<string>();
let compiled = false;
let kill = () => {};

afterEach(() => {
  kill();
  for (const disk of disks) rmSync(disk, { recursive: true });
  disks.clear();
});

/** Every timer of a launch dies with it, as a process's would. */
function ownTimers() {
  const { setTimeout } = globalThis;
  const timers = [];
  globalThis.setTimeout = (...timing) => timers[timers.push(setTimeout(...timing)) - 1];
  return () => {
    globalThis.setTimeout = setTimeout;
    timers.forEach(clearTimeout);
  };
}

/** A cold start: all of the app's modules load anew, and only the device's contents remain. */
function start(device: Device, path: string) {
  kill();
  jest.resetModules();
  const life = new AbortController();
  const stopTimers = ownTimers();
  globalThis.device = device;
  // Jest's own screen is a tablet's.
  const size = { ...device.size, scale: 3, fontScale: 1 };
  require('react-native').Dimensions.set({ window: size, screen: size });
  // Expo installs its native fetch as it loads. Node's takes that place.
  require('expo');
  globalThis.fetch = (url, { signal, ...request } = {}) => {
    const signals = [life.signal, device.radio.signal, signal].filter(Boolean);
    return globalThis.outside
      .fetch(url, { ...request, signal: AbortSignal.any(signals) })
      .finally(() => life.signal.aborted && new Promise(() => {}));
  };

  const library = require('expo-router/testing-library');
  const { ExpoRoot } = require('expo-router');
  const root = { context: library.getMockContext('./src/app'), location: path };
  // Compiling the screens for the first time can take longer than a step may wait.
  if (!compiled) root.context.keys().forEach(root.context);
  compiled = true;
  const screen = library.render(require('react').createElement(ExpoRoot, root));
  kill = () => {
    kill = () => {};
    screen.unmount();
    life.abort();
    stopTimers();
  };

  return {
    ...phoneDriver(screen, device),
    screen,
    device,
    /** Kills the app without warning, and opens it again. */
    restart(at = '/') {
      const saved = { keychain: new Map(device.keychain), storage: new Map(device.storage) };
      return start({ ...device, ...saved, networkListeners: new Set() }, at);
    },
  };
}

/** The whole app on a new phone, against the real server. One phone is on at a time. */
export async function launchApp({
  as,
  path = '/',
  ...contents
}: { as?: Person; path?: string } & Partial<Device> = {}) {
  process.env.EXPO_PUBLIC_SERVER_URL = (await backend()).sandbox.url;
  const device = { ...newDevice(), ...contents };
  disks.add(device.disk);
  if (as) {
    device.keychain.set('lacre.v1.token', as.token);
    device.storage.set('lacre.v1.account', JSON.stringify(as.user));
  }
  return start(device, path);
}

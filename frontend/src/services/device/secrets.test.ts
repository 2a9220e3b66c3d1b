import { Platform } from 'react-native';

const mockFiles = new Set();
const mockKeychain = new Map();
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(_folder, name) {
      this.name = name;
    }
    get exists() {
      return mockFiles.has(this.name);
    }
    create() {
      mockFiles.add(this.name);
    }
  }
  return { File: Entry, Directory: Entry, Paths: {} };
});
jest.mock('expo-secure-store', () => ({
  getItem: (key) => mockKeychain.get(key) ?? null,
  setItem: (key, value) => void mockKeychain.set(key, value),
}));

function launch() {
  jest.resetModules();
  return require('../../stores/session.store').useSession.getState().status;
}

function signIn() {
  mockKeychain.set('session-token', 'staff-token');
  mockKeychain.set('session-user', '{"id":"a","role":"agent"}');
}

beforeEach(() => {
  mockFiles.clear();
  mockKeychain.clear();
});

test('an upgrade from the first release stays signed in', () => {
  signIn();
  mockFiles.add('saved-trips');
  expect(launch()).toBe('signed-in');
  mockFiles.delete('saved-trips');
  expect(launch()).toBe('signed-in');
});

// Android removes the keystore with the app.
if (Platform.OS === 'ios')
  test('a reinstall starts as a guest, and has the old session ended', () => {
    signIn();
    expect(launch()).toBe('guest');
    expect(mockKeychain.get('session-tokens-to-end')).toBe('["staff-token"]');
    signIn();
    expect(launch()).toBe('signed-in');
  });

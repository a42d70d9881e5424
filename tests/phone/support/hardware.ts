// Stand-ins for what only a phone has. Everything above them, and the server, is real.
import { randomUUID } from 'node:crypto';
import * as expo from 'expo';
import { near } from '../../support/places';

export const newHardware = () => ({
  storage: new Map(),
  storageLimit: Infinity,
  files: new Map(),
  /** What the user picks when asked for a document. */
  document: { name: 'Denah.pdf', size: 2048 },
  /** What went to the share sheet. A PDF holds the HTML that it was printed from. */
  shared: [],
  locationOn: true,
  precise: true,
  permissions: { foreground: 'granted', background: 'undetermined' },
  /** What the user answers to the system's prompts. */
  answer: 'granted',
  position: { ...near(), acc: 10 },
  watchers: new Set(),
  taskCallback: null,
  taskOptions: null,
  battery: 0.8,
  batterySaver: false,
  shown: [],
  scheduled: new Map(),
  reconnectListeners: new Set(),
});

export const locationOf = ({ lat, lng, acc = 10, at = Date.now(), mocked = false }) => ({
  coords: { latitude: lat, longitude: lng, accuracy: acc },
  timestamp: at,
  mocked,
});

/** `gate` runs before each call, which is where a test can kill the app. */
function asyncStorage(phone, gate) {
  const size = (entries) =>
    [...entries].reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  const multiSet = (pairs) => {
    if (
      phone.storageLimit < Infinity &&
      size(new Map([...phone.storage, ...pairs])) > phone.storageLimit
    ) {
      throw new Error('database or disk is full');
    }
    pairs.forEach(([key, value]) => phone.storage.set(key, value));
  };
  const calls = {
    getItem: (key) => phone.storage.get(key) ?? null,
    getAllKeys: () => [...phone.storage.keys()].reverse(),
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => void phone.storage.delete(key),
    multiRemove: (keys) => keys.forEach((key) => phone.storage.delete(key)),
    multiSet,
  };
  return Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [
      name,
      (...args) => gate().then(() => call(...args)),
    ]),
  );
}

function location(phone) {
  const permission = (name) => async () => ({
    status: phone.permissions[name],
    granted: phone.permissions[name] === 'granted',
    canAskAgain: true,
    android: { accuracy: phone.precise ? 'fine' : 'coarse' },
  });
  const ask = (name) => () => {
    if (phone.permissions[name] !== 'granted') phone.permissions[name] = phone.answer;
    return permission(name)();
  };
  return {
    Accuracy: { High: 4 },
    hasServicesEnabledAsync: async () => phone.locationOn,
    getForegroundPermissionsAsync: permission('foreground'),
    getBackgroundPermissionsAsync: permission('background'),
    requestForegroundPermissionsAsync: ask('foreground'),
    requestBackgroundPermissionsAsync: ask('background'),
    startLocationUpdatesAsync: async (_, options) => void (phone.taskOptions = options),
    stopLocationUpdatesAsync: async () => void (phone.taskOptions = null),
    async watchPositionAsync(_, watcher) {
      phone.watchers.add(watcher);
      if (phone.position) watcher(locationOf(phone.position));
      return { remove: () => phone.watchers.delete(watcher) };
    },
  };
}

function fileSystem(phone) {
  class File {
    constructor(...parts) {
      this.uri = parts.join('/');
      this.exists = phone.files.has(this.uri);
    }
    copy = async (to) => void phone.files.set(to.uri, phone.files.get(this.uri));
    arrayBuffer = async () => phone.files.get(this.uri);
    write = (bytes) => phone.files.set(this.uri, bytes);
    delete = () => phone.files.delete(this.uri);
  }
  return { File, Paths: { document: 'documents', cache: 'cache' } };
}

const sharing = (phone) => ({
  'expo-print': {
    async printToFileAsync({ html }) {
      phone.files.set('cache/printed.pdf', Buffer.from(html));
      return { uri: 'cache/printed.pdf' };
    },
  },
  'expo-sharing': {
    shareAsync: async (uri, { mimeType }) =>
      void phone.shared.push({ uri, mimeType, bytes: Buffer.from(phone.files.get(uri)) }),
  },
});

const granted = async () => ({ granted: true });

function pickers(phone) {
  const picked = async (asset) => {
    phone.files.set(asset.uri, new ArrayBuffer(asset.size));
    return { assets: [asset] };
  };
  const photo = () => picked({ uri: 'cache/photo.jpg', size: 9, width: 3000, height: 4000 });
  return {
    'expo-image-picker': {
      requestCameraPermissionsAsync: async () => ({ granted: phone.answer === 'granted' }),
      launchCameraAsync: photo,
      launchImageLibraryAsync: photo,
    },
    'expo-document-picker': {
      getDocumentAsync: () => picked({ uri: 'cache/document', ...phone.document }),
    },
  };
}

export const hardwareModules = (phone, gate = async () => {}) => ({
  '@react-native-async-storage/async-storage': asyncStorage(phone, gate),
  expo: { ...expo, isRunningInExpoGo: () => false },
  'expo-location': location(phone),
  'expo-file-system': fileSystem(phone),
  ...pickers(phone),
  ...sharing(phone),
  '@react-native-community/datetimepicker': () => null,
  'expo-crypto': { randomUUID },
  'expo-device': { manufacturer: 'Xiaomi' },
  'expo-localization': { getLocales: () => [{ languageCode: 'en' }] },
  'expo-task-manager': {
    defineTask: (_, callback) => (phone.taskCallback = callback),
    isTaskRegisteredAsync: async () => phone.taskOptions !== null,
  },
  'expo-battery': {
    getBatteryLevelAsync: async () => phone.battery,
    isLowPowerModeEnabledAsync: async () => phone.batterySaver,
    isBatteryOptimizationEnabledAsync: async () => false,
  },
  'expo-network': {
    addNetworkStateListener(listener) {
      phone.reconnectListeners.add(listener);
      return { remove: () => phone.reconnectListeners.delete(listener) };
    },
  },
  'expo-notifications': {
    AndroidImportance: {},
    SchedulableTriggerInputTypes: {},
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => {},
    getPermissionsAsync: granted,
    requestPermissionsAsync: granted,
    cancelScheduledNotificationAsync: async (id) => void phone.scheduled.delete(id),
    async scheduleNotificationAsync({ identifier, content, trigger }) {
      if (trigger.seconds) phone.scheduled.set(identifier, Date.now() + trigger.seconds * 1000);
      else phone.shown.push(content.title);
    },
  },
});

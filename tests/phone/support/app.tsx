// The whole app on one phone, started through its real entry file.
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { AppRegistry, Linking, View } from 'react-native';
import { PASSWORD } from '../../../dev/supabase/access';
import { audio } from './audio';
import { hardwareModules, locationOf, newHardware } from './hardware';
import { NETWORKS } from './network';

export const hardware = newHardware();

function MapView({ ref, onMapReady, children }) {
  useImperativeHandle(ref, () => ({ animateToRegion() {} }));
  useEffect(() => void onMapReady(), [onMapReady]);
  return <View>{children}</View>;
}

function CameraView({ ref, onCameraReady, ...props }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: 'cache/shot.jpg', width: 3000, height: 4000 }),
  }));
  useEffect(() => void onCameraReady?.(), [onCameraReady]);
  return <View {...props} />;
}

async function saveAsync() {
  hardware.files.set('cache/small.jpg', new Uint8Array([255, 216, 255]).buffer);
  return { uri: 'cache/small.jpg' };
}

export const build = { hasGoogleMapsKey: true };

const modules = {
  ...hardwareModules(hardware),
  'expo-constants': {
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: { expoConfig: { extra: build } },
  },
  // The testing library would read an icon's glyph as part of its button's name.
  '@expo/vector-icons/Ionicons': () => null,
  'expo-audio': audio(hardware),
  'expo-camera': {
    CameraView,
    useCameraPermissions: () => [{ granted: hardware.permissions.camera !== 'denied' }],
  },
  'expo-image-manipulator': {
    SaveFormat: {},
    ImageManipulator: {
      manipulate: () => ({ resize: () => ({ renderAsync: async () => ({ saveAsync }) }) }),
    },
  },
  'react-native-safe-area-context': jest.requireActual('react-native-safe-area-context/jest/mock')
    .default,
  'react-native-maps': {
    __esModule: true,
    default: MapView,
    Marker: (props) => <View accessible role="button" {...props} />,
    Circle: () => null,
    Polyline: (props) => <View testID="path" {...props} />,
  },
};
for (const [name, module] of Object.entries(modules)) jest.doMock(name, () => module);

const register = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../../index');
const App = register.mock.calls.at(-1)[1]();
const { supabase } = jest.requireActual('@/services/client');

configure({ asyncUtilTimeout: Number(process.env.TEST_TIMEOUT_MS ?? 20_000) });

// The app's timers and replies arrive on their own time, which React reports as a missing act().
const errors = [];
console.error = (...args) => /act\(/.test(args[0]) || errors.push(args.join(' '));

afterEach(() => expect(errors.splice(0)).toEqual([]));
afterAll(() => supabase().auth.stopAutoRefresh());

export const see = (text) => screen.findAllByText(text);

export async function tap(name, role = 'button') {
  await fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Nothing has a size in a test until it is given one. */
export async function layOutMap() {
  await fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 320 } },
  });
}

export function setNetwork(name) {
  globalThis.fetch = NETWORKS[name];
  hardware.reconnectListeners.forEach((listener) => listener({ isConnected: name !== 'offline' }));
}

export const wake = (...fixes) =>
  act(() => hardware.taskCallback({ data: { locations: fixes.map(locationOf) } }));

let mounted;

/** Starts the app again on the same phone, at a path if one is given. */
export async function reopen(path = '') {
  await mounted?.unmount();
  Linking.getInitialURL.mockResolvedValue(`regu://${path}`);
  mounted = await render(<App />);
}

/** Starts the app on a new phone, and signs in if given a member. */
export async function install(member, differences = {}) {
  await mounted?.unmount();
  mounted = undefined;
  Object.assign(hardware, newHardware(), { taskCallback: hardware.taskCallback }, differences);
  setNetwork('online');
  await reopen();
  if (member) await signIn(member);
}

export async function signIn(member) {
  await type('E-mail', member.email);
  await type('Password', PASSWORD);
  await tap('Sign in');
  await screen.findByRole('tab', { name: 'Home' });
}

afterEach(() => {
  mounted = undefined;
  globalThis.fetch = NETWORKS.online;
});

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import App from '../../App';
import {storeSession} from '../../src/services/session';
import type {Profile} from '../../src/services/types';
import {useSessionStore} from '../../src/store/sessionStore';
import {createFakeDevice, type FakeDevice} from './fakeDevice';
import {FakeWebSocket} from './FakeWebSocket';

const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, bottom: 34, left: 0, right: 0},
};

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A cold start: nothing is kept but the phone's storage. */
export async function launchApp(
  device = createFakeDevice(),
): Promise<FakeDevice> {
  useSessionStore.setState(useSessionStore.getInitialState());
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App apiUrl="https://league.example" deviceServices={device} />
    </SafeAreaProvider>,
  );
  await advanceTime();
  return device;
}

/** Starts the app as `profile`, after `serveLeague`, and waits for the Rounds tab. */
export async function launchSignedIn(
  profile: Profile,
  device = createFakeDevice(),
): Promise<FakeDevice> {
  await storeSession(device, `token-${profile.id}`, profile.id);
  await launchApp(device);
  await screen.findByRole('heading', {name: 'Rounds'});
  await advanceTime(10);
  return device;
}

export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' | 'tab' | 'switch' | 'checkbox' = 'button',
) {
  fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTime(10);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(10);
}

/** Presses the row `label`, then the button of the same name in its confirmation sheet. */
export async function confirmAction(label: string) {
  await pressControl(label);
  await pressControl(label);
}

/** Sends a change event, and waits for the refetch that it causes. */
export async function publishRoundsChange() {
  FakeWebSocket.getLatest().receiveFrame({type: 'changed', resource: 'rounds'});
  await advanceTime(1000);
}

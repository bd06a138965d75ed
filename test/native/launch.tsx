import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../../index';
import { buildStartState } from '../../dev/states';
import { toDocuments } from '../../src/frontend/application/persistence/documents';
import { createDeviceServices } from '../../src/frontend/services/device';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

const [[Root]] = jest.mocked(registerRootComponent).mock.calls;

export const settle = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Renders what the production entry registers, on a phone that is fresh or holds a start state. */
export async function launchApp(start = undefined) {
  jest.useFakeTimers({ now: Date.parse('2027-01-08T11:00:00Z') });
  await AsyncStorage.clear();
  const { repository, clock } = createDeviceServices();
  if (start) await repository.replace(toDocuments(buildStartState(start, clock)));
  await relaunchApp();
}

export async function relaunchApp() {
  render(<Root />);
  await settle();
}

/** Presses the frontmost control whose name starts with these words. */
export async function press(name) {
  fireEvent.press(
    screen.getAllByLabelText(typeof name === 'string' ? new RegExp(`^${name}(?!\\w)`) : name).at(-1),
  );
  await settle();
}

export async function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

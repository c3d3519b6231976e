import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { ServicesContext } from '@/hooks/useServices';

import { splitPlayTokens } from '../dev/playTokens';
import type { StoredData } from '../dev/sample/storedDocuments';
import { createTestServices, type TestServices } from './testServices';

const CONTROL_ROLES = /^(button|radio|tab|switch)$/;
const appStateListeners = new Set<(status: AppStateStatus) => void>();

/** Advances the fake clock, and lets the promises and renders that follow finish. */
export async function advanceTime(durationMs = 0) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Renders the real routes and store on `services`. */
export async function renderApp(services: TestServices, initialUrl = '/') {
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    });
    const wrapper = ({ children }: PropsWithChildren) => <ServicesContext value={services}>{children}</ServicesContext>;
    renderRouter('./app', { initialUrl, wrapper });
    await advanceTime();
    return services;
}

export function launchApp(data: StoredData = {}, initialUrl = '/') {
    return renderApp(createTestServices(data), initialUrl);
}

/** Force-closes the app and opens it from its icon. Only the storage and the store account survive. */
export function relaunchApp(services: TestServices) {
    const now = Date.now();
    screen.unmount();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    return renderApp(services);
}

export async function changeAppState(status: AppStateStatus) {
    act(() => appStateListeners.forEach((listener) => listener(status)));
    await advanceTime();
}

export async function pressBackButton({ backButton }: TestServices) {
    act(() => backButton.handlers.at(-1)?.());
    await advanceTime();
}

export function getControl(name: string | RegExp) {
    return screen.getByRole(CONTROL_ROLES, { name });
}

/** Presses buttons, options, tabs and switches by their accessible names, in order. */
export async function pressControls(...names: (string | RegExp)[]) {
    for (const name of names) {
        fireEvent.press(getControl(name));
        await advanceTime();
    }
}

/** Chooses `optionName` in the segmented control labelled `groupLabel`. */
export async function chooseOption(groupLabel: string, optionName: string) {
    fireEvent.press(within(screen.getByLabelText(groupLabel)).getByRole('radio', { name: optionName }));
    await advanceTime();
}

/** Presses keys by the suffix of their test ID, such as `'ball in-play out'`. */
export async function pressKeys(keys: string) {
    for (const key of splitPlayTokens(keys)) {
        fireEvent.press(screen.getByTestId(`key-${key}`));
        await advanceTime();
    }
}

export async function typeText(label: string, text: string) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime();
}

/** Sends one responder event to the timing pad. */
export function sendPadEvent(eventName: 'responderGrant' | 'responderMove' | 'responderRelease', timestamp: number, pageX = 0) {
    const handlerName = eventName.replace('r', 'onR');
    act(() => screen.getByTestId('timing-pad').props[handlerName]({ nativeEvent: { timestamp, pageX, pageY: 0, touches: [{}] } }));
}

/** Taps the pad twice, with touch timestamps `intervalMs` apart. */
export async function timePitch(intervalMs: number) {
    for (const timestamp of [Date.now(), Date.now() + intervalMs]) {
        sendPadEvent('responderGrant', timestamp);
        sendPadEvent('responderRelease', timestamp);
    }
    await advanceTime();
}

export { screen };

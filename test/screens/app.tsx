import { ServicesContext } from '@downlane/mobile/src/hooks';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';

/** Lets queued reads and writes finish. */
export function settle() {
    return act(() => jest.advanceTimersByTimeAsync(20));
}

/** Starts the real routes on a phone in memory. */
export async function launch(phone, initialUrl = '/') {
    const services = { ...phone.services };
    renderRouter('packages/mobile/app', {
        initialUrl,
        wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });
    await screen.findAllByRole('heading');
    await settle();
}

export function restart(phone, url?) {
    screen.unmount();
    return launch(phone, url);
}

export async function tap(name, role = 'button') {
    fireEvent.press((await screen.findAllByRole(role, { name })).at(-1), { nativeEvent: {} });
    await settle();
}

export async function type(label, text) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
    await settle();
}

/** Nothing is laid out under Jest, so a drawing that waits for its size is given one. */
export function layOut(region) {
    const measured = screen.getByLabelText(region).findAll(({ type, props }) => type === 'View' && props.onLayout);
    for (const view of measured) fireEvent(view, 'layout', { nativeEvent: { layout: { width: 326, height: 440 } } });
}

/** On iOS the picker is in a dialog. */
export async function choose(label, text) {
    if (Platform.OS === 'ios') await tap(new RegExp(`^${label}:`));
    const { props } = screen.UNSAFE_getAllByType(Picker).find((picker) => picker.props.accessibilityLabel === label);
    const index = props.children.findIndex((item) => item.props.label === text);
    await act(async () => props.onValueChange(String(index), index));
    if (Platform.OS === 'ios') await tap('Done');
}

// What only an iPhone would show: wheels in dialogs, and one modal after another.
import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Picker } from '@react-native-picker/picker';
import { Modal, Platform } from 'react-native';
import App from '../../App';
import { newDevice } from '../support/device';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.setTimeout(120_000);

const openApp = async () => {
  const device = newDevice();
  const settle = () => act(() => device.settle());
  const tap = async (name: RegExp) => {
    fireEvent.press(await screen.findByRole('button', { name }));
    await settle();
  };
  const finishClosing = async () => {
    act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
    await settle();
  };
  render(<App services={device.services} />);
  await settle();

  await tap(/^Add card/);
  fireEvent.changeText(screen.getByLabelText('Store'), 'Lido');
  fireEvent.changeText(screen.getByLabelText('Service'), 'Sauna');
  fireEvent.changeText(screen.getByLabelText('Amount paid'), '80');
  return { device, tap, finishClosing };
};

test('a choice is a wheel in a dialog, and counts only after Done', async () => {
  expect(Platform.OS).toBe('ios');
  const { tap, finishClosing } = await openApp();
  const spinToValue = async (button: RegExp) => {
    await tap(/^Kind, Count/);
    act(() => screen.UNSAFE_getByType(Picker).props.onValueChange('value'));
    await tap(button);
    await finishClosing();
  };

  await spinToValue(/^Cancel/);
  expect(screen.queryByLabelText('Face value')).toBeNull();
  await spinToValue(/^Done/);
  await tap(/^Save/);
  expect(await screen.findByText('$80.00 left')).toBeOnTheScreen();
});

test('the share sheet waits until the dialog has gone', async () => {
  const { device, tap, finishClosing } = await openApp();
  fireEvent.changeText(screen.getByLabelText('Total visits'), '10');
  await tap(/^Save/);
  await tap(/^More/);
  await tap(/Share statement/);
  expect(device.controls.sharing.texts).toEqual([]);

  await finishClosing();
  expect(device.controls.sharing.texts).toEqual([
    expect.stringMatching(/10 visits left$/),
  ]);
});

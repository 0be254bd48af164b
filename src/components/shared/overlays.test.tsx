import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { BottomSheet, Text } from '@/components/ui';
import { confirmAction, showActionSheet, showToast } from '@/store/overlays';
import { renderComponent } from '@test/renderRoute';

const renderScreen = (element = <Text>Screen</Text>) => renderComponent(element, { user: null });

function askToDelete() {
  const onAnswer = jest.fn();
  act(() => void confirmAction({ title: 'Delete group?', confirmLabel: 'Delete' }).then(onAnswer));
  return onAnswer;
}

const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('a repeated toast shows once', async () => {
  await renderScreen();

  act(() => showToast('Session full'));
  act(() => showToast('Session full'));

  expect(screen.getAllByText('Session full')).toHaveLength(1);
});

test('a toast shows above a keyboard that opened earlier', async () => {
  await renderScreen();
  const host = screen.getByTestId('toast-host');
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  await act(async () => fireEvent(host, 'layout', { nativeEvent: { layout }, persist: jest.fn() }));
  await act(async () =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: 544, height: 300 },
    }),
  );

  act(() => showToast('Code sent'));

  expect(host).toContainElement(screen.getByText('Code sent'));
  expect(host).toHaveStyle({ paddingBottom: 300 });
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves a confirmation with %s', async (label, expectedAnswer) => {
  await renderScreen();
  const onAnswer = askToDelete();

  await press(label);

  expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
});

test('a dialog over a sheet hides the sheet from screen readers until it closes', async () => {
  await renderScreen(
    <BottomSheet title="Guest" onClose={jest.fn()}>
      <Text>Sheet content</Text>
    </BottomSheet>,
  );

  askToDelete();
  expect(screen.queryByText('Sheet content')).toBeNull();

  await press('Cancel');
  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
});

test('a menu action with a disabled reason shows it and does not run', async () => {
  const onPress = jest.fn();
  await renderScreen();
  act(() =>
    showActionSheet({
      title: 'Group',
      actions: [{ label: 'Leave', disabledReason: 'Transfer ownership first', onPress }],
    }),
  );

  await press('Leave');

  expect(screen.getByText('Transfer ownership first')).toBeOnTheScreen();
  expect(onPress).not.toHaveBeenCalled();
});

test('a sheet that opens hides the toast before it', async () => {
  await renderScreen();
  act(() => showToast('Game recorded'));

  act(() => showActionSheet({ title: 'Court 1', actions: [] }));

  expect(screen.queryByText('Game recorded')).toBeNull();
});

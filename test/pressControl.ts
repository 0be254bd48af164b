import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a control, presses it, and lets its handler's requests settle. Needs fake timers. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
    await jest.advanceTimersByTimeAsync(10);
  });
}

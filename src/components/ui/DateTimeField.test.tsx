import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '@test/renderRoute';

import { DateTimeField } from './DateTimeField';

function getSystemPickerProps() {
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
    : screen.UNSAFE_getByProps({ display: 'spinner' }).props;
}

test('reports the value chosen in the system picker', async () => {
  const onChange = jest.fn();
  const chosenTime = new Date(2027, 0, 19, 20, 30);
  await renderComponent(
    <DateTimeField
      label="Start"
      mode="time"
      value={new Date(2027, 0, 19, 19)}
      onChange={onChange}
    />,
    { user: null },
  );

  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  act(() => getSystemPickerProps()?.onValueChange({}, chosenTime));

  expect(onChange).toHaveBeenCalledWith(chosenTime);
});

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { connectDeviceState } from './deviceState';

test('returning to the foreground rereads the connectivity', () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  connectDeviceState();

  addListener.mock.lastCall?.[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { createStoredValue } from './storage';

const storedScore = createStoredValue('score', { version: 2, schema: v.number() });

test('reads back what it wrote', async () => {
  await storedScore.write(21);

  expect(await storedScore.read()).toBe(21);
});

test.each([
  ['malformed JSON', '{"version":2,'],
  ['another version', '{"version":1,"value":21}'],
  ['a value that fails the schema', '{"version":2,"value":"21"}'],
])('reads null for %s', async (_name, json) => {
  await AsyncStorage.setItem('score', json);

  expect(await storedScore.read()).toBeNull();
});

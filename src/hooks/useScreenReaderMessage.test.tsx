import { AccessibilityInfo } from 'react-native';

import { Banner, TextField } from '@/components/ui';
import { renderComponent } from '@test/renderRoute';

test.each([
  ['Enter a name', <TextField key="field" label="Name" error="Enter a name" />],
  ['Not saved', <Banner key="banner" tone="danger" icon="alert-circle" message="Not saved" />],
])('the error "%s" is announced', async (message, element) => {
  await renderComponent(element, { user: null });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message);
});

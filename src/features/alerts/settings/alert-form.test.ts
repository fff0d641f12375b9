import { DEFAULT_ALERT_PREFERENCES } from '@/database/repositories/alert-settings-repository';

import { alertFormSchema, createFormInput } from './alert-form';

const INPUT = createFormInput(DEFAULT_ALERT_PREFERENCES, '');

test.each([
  ['cpu', '1', true],
  ['cpu', '0', false],
  ['disk', '100', true],
  ['disk', '101', false],
  ['disk', '', false],
  ['temperature', '30', true],
  ['temperature', '29', false],
  ['temperature', '70.5', false],
])('the %s limit "%s" is valid: %s', (metric, text, expectedValidity) => {
  const input = { ...INPUT, thresholds: { ...INPUT.thresholds, [metric]: text } };

  expect(alertFormSchema.safeParse(input).success).toBe(expectedValidity);
});

test.each([
  ['ntfy.example.com', 'https://ntfy.example.com'],
  ['https://ntfy.example.com/media', 'https://ntfy.example.com'],
  ['192.168.1.20:2586', 'http://192.168.1.20:2586'],
  ['http://ntfy.example.com', undefined],
  ['', undefined],
])('reads the ntfy address "%s" as %s', (ntfyUrl, expectedUrl) => {
  const input = { ...INPUT, transport: 'ntfy', ntfyTopic: 'media', ntfyUrl };

  expect(alertFormSchema.safeParse(input).data?.ntfyUrl).toBe(expectedUrl);
});

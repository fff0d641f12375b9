import { createOutputWriter, MAX_FLUSH_BYTES } from './output-writer';

const LONG_OUTPUT = `${'y'.repeat(2 * MAX_FLUSH_BYTES)}$ `;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createRecordedWriter() {
  const chunks: Buffer[] = [];
  return { ...createOutputWriter((chunk) => chunks.push(chunk)), getText: () => Buffer.concat(chunks).toString() };
}

test('writes all output without an interrupt', () => {
  const { writeOutput, getText } = createRecordedWriter();

  writeOutput(Buffer.from(LONG_OUTPUT));

  expect(getText()).toBe(LONG_OUTPUT);
});

test.each([
  ['all of a short output', '^C$ ', '^C$ '],
  ['only the end of a long output', LONG_OUTPUT, LONG_OUTPUT.slice(-MAX_FLUSH_BYTES)],
])('after an interrupt, writes %s', (_, output, expectedText) => {
  const { writeOutput, handleInterrupt, getText } = createRecordedWriter();

  handleInterrupt();
  writeOutput(Buffer.from(output));
  jest.runAllTimers();

  expect(getText()).toBe(expectedText);
});

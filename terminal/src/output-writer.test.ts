import { createOutputWriter, FLUSH_INTERVAL_MS, MAX_FLUSH_BYTES } from './output-writer';

const CTRL_C = Buffer.from('\x03');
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
  const { writeOutput, handleInput, getText } = createRecordedWriter();

  handleInput(CTRL_C);
  writeOutput(Buffer.from(output));
  jest.runAllTimers();

  expect(getText()).toBe(expectedText);
});

test('after an interrupt and an empty interval, writes only the end of a long output', () => {
  const { writeOutput, handleInput, getText } = createRecordedWriter();
  handleInput(CTRL_C);
  jest.advanceTimersByTime(FLUSH_INTERVAL_MS);

  writeOutput(Buffer.from(LONG_OUTPUT));
  jest.runAllTimers();

  expect(getText()).toBe(LONG_OUTPUT.slice(-MAX_FLUSH_BYTES));
});

test('writes all output of a command that follows an interrupt', () => {
  const { writeOutput, handleInput, getText } = createRecordedWriter();
  handleInput(CTRL_C);
  handleInput(Buffer.from('ls\r'));
  jest.advanceTimersByTime(FLUSH_INTERVAL_MS);

  writeOutput(Buffer.from(LONG_OUTPUT));

  expect(getText()).toBe(LONG_OUTPUT);
});

test('writes all output from one second after an interrupt', () => {
  const { writeOutput, handleInput, getText } = createRecordedWriter();
  handleInput(CTRL_C);
  jest.advanceTimersByTime(1_000);

  writeOutput(Buffer.from(LONG_OUTPUT));

  expect(getText()).toBe(LONG_OUTPUT);
});

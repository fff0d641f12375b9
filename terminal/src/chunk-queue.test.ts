import { createChunkQueue } from './chunk-queue';

function createRecordedQueue(initialChunks: string[]) {
  const startedChunks: string[] = [];
  const callbacks: (() => void)[] = [];
  const queue = createChunkQueue((base64, onProcessed) => {
    startedChunks.push(base64);
    callbacks.push(onProcessed);
  });
  initialChunks.forEach(queue.addChunk);
  return { ...queue, startedChunks, finishChunk: () => callbacks.shift()?.() };
}

test('starts one more chunk when a chunk has been processed', () => {
  const { startedChunks, finishChunk } = createRecordedQueue(['a', 'b', 'c']);

  finishChunk();

  expect(startedChunks).toEqual(['a', 'b']);
});

test('starts a chunk immediately after the queue has emptied', () => {
  const { addChunk, startedChunks, finishChunk } = createRecordedQueue(['a']);
  finishChunk();

  addChunk('b');

  expect(startedChunks).toEqual(['a', 'b']);
});

test('removes and returns the chunks that have not started', () => {
  const { takePendingChunks, startedChunks, finishChunk } = createRecordedQueue(['a', 'b', 'c']);

  const pendingChunks = takePendingChunks();
  finishChunk();

  expect(pendingChunks).toEqual(['b', 'c']);
  expect(startedChunks).toEqual(['a']);
});

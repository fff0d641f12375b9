import { Buffer } from 'buffer';
import process from 'process';

// ssh2 uses Node's per-encoding Buffer methods, such as utf8Slice, which the buffer package lacks.
for (const encoding of ['base64', 'hex', 'latin1', 'utf8']) {
  Object.assign(Buffer.prototype, {
    [`${encoding}Slice`](start, end) {
      return this.toString(encoding, start, end);
    },
    [`${encoding}Write`](text, offset, length) {
      return this.write(text, offset, length, encoding);
    },
  });
}

export { Buffer, process };

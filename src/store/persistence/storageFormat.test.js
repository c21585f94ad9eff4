import { Buffer } from 'node:buffer';
import { decodePartition, encodePartition } from './storageFormat';

test.each(['', 'x'])(
  'keeps surrogate pairs whole after the prefix "%s"',
  prefix => {
    const partition = { text: prefix + '📎'.repeat(400000) };

    const storedChunks = encodePartition(partition).map(chunk =>
      Buffer.from(chunk).toString(),
    );

    expect(decodePartition(storedChunks)).toEqual(partition);
  },
);

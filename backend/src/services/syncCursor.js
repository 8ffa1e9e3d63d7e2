import {z} from 'zod';

const cursorSchema = z.object({
  epoch: z.string(),
  role: z.string(),
  revisions: z.record(z.string(), z.int().nonnegative()),
});

/** `revisions` holds the last delivered revision of each table. */
export function encodeCursor({epoch, role, revisions}) {
  const json = JSON.stringify({epoch, role, revisions});
  return Buffer.from(json).toString('base64url');
}

/** Returns null when `text` is not a cursor. */
export function decodeCursor(text) {
  try {
    const json = Buffer.from(text, 'base64url').toString();
    return cursorSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

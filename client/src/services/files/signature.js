/** Tells whether `bytes` start with the magic number `signature`. */
export function hasSignature(bytes, signature) {
  return signature.every((byte, index) => bytes[index] === byte);
}

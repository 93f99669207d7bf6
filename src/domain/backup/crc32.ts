const POLYNOMIAL = 0xedb88320;

const TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let value = byte;
  for (let bit = 0; bit < 8; bit++) value = value & 1 ? POLYNOMIAL ^ (value >>> 1) : value >>> 1;
  return value;
});

/** Continues the CRC-32 of RFC 1952 over `bytes`. The checksum of no bytes is 0. */
export function updateCrc32(checksum: number, bytes: Uint8Array): number {
  let register = ~checksum;
  for (let index = 0; index < bytes.length; index++) {
    register = (TABLE[(register ^ (bytes[index] ?? 0)) & 0xff] ?? 0) ^ (register >>> 8);
  }
  return ~register >>> 0;
}

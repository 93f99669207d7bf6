const POLYNOMIAL = 0xedb88320;

const TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let value = byte;
  for (let bit = 0; bit < 8; bit++) value = value & 1 ? POLYNOMIAL ^ (value >>> 1) : value >>> 1;
  return value;
});

/** Continues the CRC-32 of RFC 1952 over `bytes`. The checksum of no bytes is 0. */
export function updateCrc32(checksum: number, bytes: Uint8Array): number {
  const register = bytes.reduce(
    (value, byte) => (TABLE[(value ^ byte) & 0xff] ?? 0) ^ (value >>> 8),
    ~checksum,
  );
  return ~register >>> 0;
}

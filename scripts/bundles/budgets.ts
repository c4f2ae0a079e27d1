const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_BYTECODE_BYTE_COUNT = 3.5 * BYTES_PER_MEGABYTE;
export const MAX_IMAGE_BYTE_COUNT = 16 * BYTES_PER_MEGABYTE;

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

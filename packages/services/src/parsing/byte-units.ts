export const BYTES_PER_KILOBYTE = 1000;
export const BYTES_PER_KIBIBYTE = 1024;
export const BYTES_PER_MEBIBYTE = 1024 ** 2;
export const BYTES_PER_GIBIBYTE = 1024 ** 3;

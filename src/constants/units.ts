/** Memory uses binary units, as the OS and llama.cpp report it. */
export const BYTES_PER_MEMORY_MB = 1024 ** 2;
export const BYTES_PER_MEMORY_GB = 1024 ** 3;

/** Files and storage use decimal units, as hubs and the OS settings report them. */
export const BYTES_PER_STORAGE_MB = 1e6;
export const BYTES_PER_STORAGE_GB = 1e9;

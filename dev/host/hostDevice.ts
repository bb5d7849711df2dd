import os from 'node:os';
import { BYTES_PER_MEMORY_MB } from '../../src/constants/units';
import type { Device } from '../../src/types/device';

export function readHostDevice(): Device {
  const modelIdentifier = `${process.platform}-${process.arch}`;
  return {
    id: modelIdentifier,
    name: os.hostname(),
    modelName: os.cpus()[0]?.model.trim() ?? modelIdentifier,
    modelIdentifier,
    totalRamMB: Math.round(os.totalmem() / BYTES_PER_MEMORY_MB),
    osName: os.type(),
    osVersion: os.release().split('-')[0] ?? '',
    coreCount: os.availableParallelism(),
    isTablet: false,
  };
}

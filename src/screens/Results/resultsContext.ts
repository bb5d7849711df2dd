import { createContext } from 'react';
import type { TargetResult } from '../../types/result';

/**
 * The run's results, or null while they are being read. They arrive after the
 * run record, and a context lets only their consumers render again.
 */
export const ResultsContext = createContext<TargetResult[] | null>(null);

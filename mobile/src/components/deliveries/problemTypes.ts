import type { Schema } from '../../services/api';

export type ProblemType = Schema<'ProblemRequest'>['problemType'];

export const PROBLEM_TYPES: readonly ProblemType[] = [
  'recipient_absent',
  'damaged_goods',
  'store_closed',
];

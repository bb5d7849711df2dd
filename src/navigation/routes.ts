import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PlanContent } from '../types/plan';
import type { PaywallReason } from '../types/services/billing';

export type RouteParams = {
  Home: undefined;
  AddModel: undefined;
  Models: undefined;
  ModelDetail: { modelId: string };
  /** Edits `planId`, or starts a new plan from `draft` or from the defaults. */
  PlanEditor: { planId?: string; draft?: PlanContent } | undefined;
  RunProgress: undefined;
  Results: { runId: string };
  History: undefined;
  Compare: { runIds: string[] };
  Paywall: { reason: PaywallReason };
  Settings: undefined;
  Methodology: undefined;
  Licenses: undefined;
  Legal: { documentId: 'terms' | 'privacy' };
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

export type AppNavigation = NativeStackNavigationProp<RouteParams>;

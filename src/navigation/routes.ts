import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type PaywallReason = 'run' | 'history' | 'export' | 'unlock';

export type RouteParams = {
  Home: undefined;
  AddModel: undefined;
  Models: undefined;
  ModelDetail: { modelId: string };
  /** Edits `planId`, or starts a new plan from `sourcePlanId`, from `sourceRunId` or from the defaults. */
  PlanEditor:
    | { planId?: string; sourcePlanId?: string; sourceRunId?: string }
    | undefined;
  RunProgress: undefined;
  Results: { runId: string };
  History: undefined;
  Compare: { runIds: string[] };
  Paywall: { reason: PaywallReason };
  Settings: undefined;
  Methodology: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

export type AppNavigation = NativeStackNavigationProp<RouteParams>;

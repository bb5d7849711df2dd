export {
  NativeBlockStoreAndroid,
  type Spec as BlockStoreModule,
} from './NativeBlockStoreAndroid';
export {
  NativeDeviceMetrics,
  type ProcessExit,
  type Spec as DeviceMetricsModule,
} from './NativeDeviceMetrics';
export {
  NativeFileAppend,
  type Spec as FileAppendModule,
} from './NativeFileAppend';
export {
  NativeStoreBilling,
  type Spec as StoreBillingModule,
  type StorePurchase,
} from './NativeStoreBilling';

import { Store } from '../../src/storage/Store';
import type { BillingOutcome } from '../fakeBilling';

export interface PreviewValues {
  isOffline: boolean;
  isPermissionDenied: boolean;
  storeOutcome: BillingOutcome;
  appleOutcome: BillingOutcome;
  /** What the app last handed to the system: a share, a copy, a call or a link. */
  lastSystemAction: string;
}

class PreviewState extends Store<PreviewValues> {
  update(changes: Partial<PreviewValues>): void {
    this.setValue({ ...this.getValue(), ...changes });
  }
}

/** Shared by the controls and the browser's services. */
export const previewState = new PreviewState({
  // `?offline` starts the app without a network.
  isOffline: new URLSearchParams(location.search).has('offline'),
  isPermissionDenied: false,
  storeOutcome: 'success',
  appleOutcome: 'success',
  lastSystemAction: '',
});

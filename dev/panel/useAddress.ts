import { useSyncExternalStore } from 'react';
import { onAddressChange } from '../browser/address';

/** Renders again whenever the address changes. */
export const useAddress = () =>
  useSyncExternalStore(onAddressChange, () => location.search);

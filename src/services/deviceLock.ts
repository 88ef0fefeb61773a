export interface DeviceLock {}

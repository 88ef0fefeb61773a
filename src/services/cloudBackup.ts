import type { Instant } from '../types/time';

/** Takes the share of the work that is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** A bundle on the phone. */
export interface BundleFile {
  path: string;
  madeAt: Instant;
  bytes: number;
}

/** A bundle in the cloud. */
export interface CloudCopy {
  id: string;
  madeAt: Instant;
  bytes: number;
}

/** The user's personal cloud. Each failure is a Refusal. */
export interface CloudBackup {
  provider: 'icloud' | 'drive';
  /** Comes before the calls that move data. Only with `mayAsk` can it show a sign-in. */
  connect(options: { mayAsk: boolean }): Promise<void>;
  /** Whether the app holds a sign-in of its own. Needs no network. */
  canDisconnect(): Promise<boolean>;
  /** Leaves the backups where they are. */
  disconnect(): Promise<void>;
  /** The backups that arrived whole, the newest first. */
  list(): Promise<CloudCopy[]>;
  /** When the newest backup was made. */
  lastModified(): Promise<Instant | null>;
  /** Adds a backup, checks it, and only then removes all but the newest two. */
  upload(bundle: BundleFile, onProgress: OnProgress): Promise<void>;
  /** The destination must not exist. */
  download(copy: CloudCopy, to: string, onProgress: OnProgress): Promise<void>;
}

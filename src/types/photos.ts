/** A resized photo in a temporary file, not yet part of a visit. */
export interface PickedPhoto {
  /** Absolute, without a scheme. */
  temporaryPath: string;
  width: number;
  height: number;
}

export type PhotoSource = 'camera' | 'library';

export interface PickedFile {
  kind: 'photo' | 'pdf';
  /** A temporary copy. */
  uri: string;
  name: string | null;
}

export class CameraDeniedError extends Error {}

/** A picker that the member cancels resolves to an empty array. */
export interface FilePicker {
  /** Requests the camera permission, and rejects with CameraDeniedError if it is refused. */
  takePhoto: () => Promise<PickedFile[]>;
  pickPhotos: (maxCount: number) => Promise<PickedFile[]>;
  pickDocuments: () => Promise<PickedFile[]>;
  /** Returns, once, the result of a picker that was open when Android destroyed the app. */
  readPendingPhotos: () => Promise<PickedFile[]>;
  /** Returns the URI of a temporary, upright JPEG of at most MAX_IMAGE_SIDE pixels a side. */
  encodePhoto: (uri: string) => Promise<string>;
}

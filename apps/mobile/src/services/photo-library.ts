interface PickOptions {
  allowsMultiple: boolean;
  /** Asks for whatever permission the system needs to leave the position in each file. */
  keepsPosition?: boolean;
}

export interface PhotoLibraryService {
  /** Returns unconverted copies of the chosen files in the cache directory: none if the user cancels. */
  pickPhotos: (options: PickOptions) => Promise<string[]>;
}

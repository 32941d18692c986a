export interface PhotoLibraryService {
  /** Returns unconverted copies of the chosen files in the cache directory: none if the user cancels. */
  pickPhotos: (options: { allowsMultiple: boolean }) => Promise<string[]>;
}

import { createTextSchema } from '../fields';
import { MAX_TITLE_LENGTH } from '../limits';

/** A position that GPS cannot resolve, such as "Level 2, kitchen". Empty text is stored as null. */
export const locationLabelSchema = createTextSchema(MAX_TITLE_LENGTH)
  .nullable()
  .overwrite((label) => (label === '' ? null : label));

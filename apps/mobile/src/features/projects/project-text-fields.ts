import { MAX_ADDRESS_LENGTH, MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '@site-inspection/domain/limits';

/** The input properties of each text column, for the new project form and for project settings. */
export const PROJECT_TEXT_FIELDS = {
  name: { label: 'Project name', autoCapitalize: 'words', maxLength: MAX_TITLE_LENGTH },
  address: {
    label: 'Site address',
    autoCapitalize: 'words',
    autoComplete: 'street-address',
    maxLength: MAX_ADDRESS_LENGTH,
  },
  client_name: { label: 'Client', autoCapitalize: 'words', maxLength: MAX_TITLE_LENGTH },
  description: { label: 'Description', multiline: true, maxLength: MAX_DESCRIPTION_LENGTH },
} as const;

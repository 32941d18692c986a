/** At four UTF-8 bytes a character, a name with a suffix and an extension stays below 255 bytes. */
const MAX_FILE_NAME_LENGTH = 56;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³]) *(\.|$)/i;

/** Turns a user's text into one file or directory name that is valid on Windows, iOS and Android, and in a URI. */
export function sanitizeFileName(text: string): string {
  const characters = Array.from(text.replace(/[\p{Cc}<>:"/\\|?*#%\s]+/gu, ' ').replace(/^[. ]+/, ''));
  const name = characters
    .slice(0, MAX_FILE_NAME_LENGTH)
    .join('')
    .replace(/[. ]+$/, '');
  if (name === '') return 'Untitled';
  return WINDOWS_DEVICE_NAME_PATTERN.test(name) ? `_${name}` : name;
}

import notices from '@/assets/generated/licenses.json';

export interface LicenseNotice {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** Empty when the package ships no licence file. */
  text: string;
}

/** Written by `npm run licenses`. */
export const LICENSE_NOTICES: readonly LicenseNotice[] = notices;

export interface Branding {
  bankName: string;
  /** Absolute URL. */
  logoUrl: string | null;
  primaryColor: string;
  currency: string;
  minorUnits: number;
  timeZone: string;
}

/** `XXX` is ISO 4217's code for "no currency". */
export const DEFAULT_BRANDING: Branding = {
  bankName: 'FieldTeller',
  logoUrl: null,
  primaryColor: '#111111',
  currency: 'XXX',
  minorUnits: 2,
  timeZone: 'UTC',
};

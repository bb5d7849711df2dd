/** The product identifiers registered in App Store Connect and the Play Console. */
export const PRODUCT_IDS = {
  lifetime: 'app.inferometer.premium.lifetime',
  yearly: 'app.inferometer.premium.yearly',
} as const;

/** The HTTPS URL that receives analytics events. When null, no event leaves the device. */
export const ANALYTICS_ENDPOINT: string | null = null;

/** When null, the link opens the terms that ship in the app. */
export const TERMS_URL: string | null = null;

/** When null, the link opens the privacy policy that ships in the app. */
export const PRIVACY_URL: string | null = null;

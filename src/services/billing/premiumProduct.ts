/** Must equal the product ID in App Store Connect and in Play Console. */
export const PREMIUM_PRODUCT_ID = 'com.moundside.app.premium';

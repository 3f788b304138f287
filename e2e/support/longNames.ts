// Names of 40 characters, which every screen must show without clipping.
export const LONG_NAME = 'Abdurrahman Muhammed Karaosmanoğlu Şahin';
export const LONG_BUSINESS_NAME = 'Karaosmanoğlu Halı ve Koltuk Yıkama Ltd.';

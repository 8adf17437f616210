/** The simulated phones, as Playwright options. */
export const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  device: { insets: { top: 44, bottom: 24 } },
};

export const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  device: { insets: { top: 20, bottom: 0 } },
};

export const SMALL_PHONE_WITH_LARGE_TEXT = {
  ...SMALL_PHONE,
  device: { ...SMALL_PHONE.device, fontScale: 2 },
};

export const PHONE_BROWSER = {
  isMobile: true,
  hasTouch: true,
  colorScheme: 'dark',
  timezoneId: 'Africa/Lusaka',
} as const;

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 390, height: 800 },
  landscapePhone: { width: 800, height: 390 },
  portraitTablet: { width: 768, height: 1024 },
  landscapeTablet: { width: 1024, height: 768 },
  desktop: { width: 1440, height: 900 },
};

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  landscapePhone: { width: 844, height: 340 },
  tabletPortrait: { width: 834, height: 1194 },
  tablet: { width: 1194, height: 834 },
  laptop: { width: 1440, height: 860 },
  hallScreen: { width: 1920, height: 1080 },
};

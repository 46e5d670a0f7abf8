export const isTablet = () => false;

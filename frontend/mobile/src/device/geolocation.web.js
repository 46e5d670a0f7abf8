export const { geolocation } = navigator;

export const meansSwitchedOff = error => error.code === error.PERMISSION_DENIED;

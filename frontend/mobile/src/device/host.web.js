export const localOrigin = () => location.origin;

export const signInReturnUrl = `${location.origin}/signed-in.html`;

// The maker's API does not answer browsers, so this build always uses the stand-in.
export const configuredService = null;

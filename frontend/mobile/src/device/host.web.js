export const localOrigin = () => location.origin;

export const signInReturnUrl = `${location.origin}/signed-in.html`;

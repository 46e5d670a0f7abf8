import { configuredService, localOrigin, signInReturnUrl } from '@/device/host';
import { apiError } from '@/models/status/apiErrors';

const standInAt = origin => ({
  clientId: 'ev-telemetry-local',
  brokerUrl: `${origin}/broker`,
  signInUrl: `${origin}/stand-in/oauth2/v3/authorize`,
  regionUrls: {
    na: `${origin}/stand-in/na`,
    eu: `${origin}/stand-in/eu`,
    cn: `${origin}/stand-in/cn`,
  },
});

/** Where this build signs in and asks for cars. Tokens travel only over https, or to the local stand-in. */
export function serviceAddresses() {
  const origin = localOrigin();
  const service = configuredService ?? standInAt(origin);
  const regions = Object.keys(service.regionUrls).filter(
    region => service.regionUrls[region],
  );
  const urls = [
    service.brokerUrl,
    service.signInUrl,
    ...regions.map(region => service.regionUrls[region]),
  ];
  const isSafe = url =>
    url?.startsWith('https://') || (origin && url?.startsWith(`${origin}/`));
  if (regions.length === 0 || !urls.every(isSafe)) {
    throw apiError('notConfigured');
  }
  return {
    ...service,
    regions,
    redirectUrl: service.redirectUrl || signInReturnUrl,
  };
}

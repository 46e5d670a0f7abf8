import { array, number, object, string } from 'yup';

export const SETTINGS = Symbol('broker settings');

const APP_LINK = 'evtelemetry://signed-in';
const TOKEN_URL = 'https://fleet-auth.prd.vn.cloud.tesla.com/oauth2/v3/token';
const REGION_HOSTS = {
  na: {
    tokenUrl: TOKEN_URL,
    audience: 'https://fleet-api.prd.na.vn.cloud.tesla.com',
  },
  eu: {
    tokenUrl: TOKEN_URL,
    audience: 'https://fleet-api.prd.eu.vn.cloud.tesla.com',
  },
  cn: {
    tokenUrl: 'https://auth.tesla.cn/oauth2/v3/token',
    audience: 'https://fleet-api.prd.cn.vn.cloud.tesla.cn',
  },
};

function isSafeUrl(text) {
  if (!URL.canParse(text)) {
    return false;
  }
  const { protocol, hostname } = new URL(text);
  return (
    protocol === 'https:' ||
    (protocol === 'http:' && ['127.0.0.1', 'localhost'].includes(hostname))
  );
}

const MISSING = '${path} is not set';

const listOf = item =>
  array(item)
    .transform((value, text) => text.split(/[\s,]+/).filter(Boolean))
    .min(1, MISSING)
    .required(MISSING);

function wholeNumber(min, max) {
  const message = `\${path} must be a whole number from ${min} to ${max}`;
  return number()
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message);
}

const environment = object({
  CLIENT_ID: string().required(MISSING),
  CLIENT_SECRET: string().required(MISSING),
  REDIRECT_URLS: listOf(
    string().test({
      message: `REDIRECT_URLS may hold only https addresses and ${APP_LINK}`,
      test: url => url === APP_LINK || isSafeUrl(url),
    }),
  ),
  REGIONS: listOf(
    string()
      .lowercase()
      .oneOf(Object.keys(REGION_HOSTS), 'REGIONS may hold only ${values}'),
  ).test({
    message: 'REGIONS cannot mix cn, which has its own sign-in, with others',
    test: names => !names?.includes('cn') || names.length === 1,
  }),
  // No default is safe: too low and all owners share one rate limit, too high and callers can forge their address.
  PROXY_HOPS: wholeNumber(0, 5).required(MISSING),
  CALLS_PER_MINUTE: wholeNumber(1, 6000).default(30),
  TIMEOUT_MS: wholeNumber(100, 60_000).default(8000),
  PORT: wholeNumber(0, 65_535).default(8080),
  HOST: string().default('127.0.0.1'),
  TOKEN_URL: string().test({
    message: 'TOKEN_URL must be an https address',
    test: url => url === undefined || isSafeUrl(url),
  }),
  NODE_TLS_REJECT_UNAUTHORIZED: string().notOneOf(
    ['0'],
    '${path}=0 would send the secret to an unverified host',
  ),
});

function validate(variables) {
  const filled = Object.entries(variables)
    .map(([name, value]) => [name, value.trim()])
    .filter(([, value]) => value !== '');
  try {
    return environment.validateSync(Object.fromEntries(filled), {
      abortEarly: false,
    });
  } catch ({ errors }) {
    // Yup's own error carries every value, the secret among them.
    throw new Error(errors.join('\n'));
  }
}

/** The settings in a process's environment. Throws one error that names all that are missing or unsafe. */
export function readSettings(variables) {
  const env = validate(variables);
  const hostsOf = name => ({
    audience: REGION_HOSTS[name].audience,
    tokenUrl: env.TOKEN_URL ?? REGION_HOSTS[name].tokenUrl,
  });
  return {
    clientId: env.CLIENT_ID,
    clientSecret: env.CLIENT_SECRET,
    redirectUris: env.REDIRECT_URLS,
    regions: Object.fromEntries(env.REGIONS.map(name => [name, hostsOf(name)])),
    proxyHops: env.PROXY_HOPS,
    callsPerMinute: env.CALLS_PER_MINUTE,
    timeoutMs: env.TIMEOUT_MS,
    port: env.PORT,
    host: env.HOST,
  };
}

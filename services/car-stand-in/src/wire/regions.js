export const REGIONS = ['na', 'eu', 'cn'];

/** A region's base URL, under the name by which the caller reached the stand-in. */
export const regionUrl = (request, region) =>
  `${request.protocol}://${request.host}${request.baseUrl}/${region}`;

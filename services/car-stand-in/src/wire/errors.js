import { STATUS_CODES } from 'node:http';
import { WireReply } from './wireReply';

const FLEET_ERRORS = {
  401: 'invalid bearer token',
  403: 'Unauthorized missing scopes',
  404: 'not_found',
  405: 'vehicle is currently in service',
  406: 'Content-Type must be application/json',
  408: 'vehicle unavailable: vehicle is offline or asleep',
  412: 'Account must be registered in the current region',
  540: 'vehicle responded with an error',
};

const TOKEN_ERRORS = { 400: 'invalid_auth_code', 401: 'login_required' };

export const fleetError = (status, error = FLEET_ERRORS[status]) =>
  new WireReply(status, {
    response: null,
    error: error ?? STATUS_CODES[status],
    error_description: '',
  });

export const tokenError = (status, error = TOKEN_ERRORS[status]) =>
  new WireReply(status, { error: error ?? STATUS_CODES[status] });

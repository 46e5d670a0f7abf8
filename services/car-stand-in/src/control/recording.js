import { BadRequestException } from '@nestjs/common';
import { CAR_STATES } from './control.dto';

function responseIn(bytes) {
  try {
    // TextDecoder drops the byte order mark that some editors add.
    return JSON.parse(new TextDecoder().decode(bytes))?.response;
  } catch {
    throw new BadRequestException('The recording is not JSON.');
  }
}

function kindOf(response) {
  if (Array.isArray(response)) {
    return 'list';
  }
  const hasSections = Object.keys(response).some(key => key.endsWith('_state'));
  return hasSections ? 'data' : 'state';
}

function describeCar(summary, kind, vin = summary?.vin) {
  if (typeof vin !== 'string') {
    throw new BadRequestException('A car in the recording has no VIN.');
  }
  const state = CAR_STATES.includes(summary.state) ? summary.state : 'offline';
  return {
    vin,
    id: /^[1-9]\d{0,19}$/.test(summary.id_s) ? String(summary.id_s) : '0',
    name: summary.display_name ?? summary.vehicle_state?.vehicle_name ?? '',
    state: kind === 'data' ? 'online' : state,
  };
}

/** Works out which call a recorded reply answers and which cars it speaks of, unless `chosen` says. */
export function readRecording(bytes, chosen) {
  const response = responseIn(bytes);
  if (!response || typeof response !== 'object') {
    throw new BadRequestException(
      'The recording has no "response". Inject an error reply as a fault.',
    );
  }
  const kind = chosen.kind ?? kindOf(response);
  const cars = Array.isArray(response)
    ? response.map(summary => describeCar(summary, kind))
    : [describeCar(response, kind, chosen.vin)];
  return { kind, cars, bytes };
}

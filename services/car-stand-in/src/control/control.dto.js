import { applyDecorators, ValidationPipe } from '@nestjs/common';
import {
  Allow,
  IsBoolean,
  IsIn,
  IsInt,
  isObject,
  IsOptional,
  Matches,
  Max,
  Min,
  ValidateBy,
  ValidateIf,
} from 'class-validator';
import { CHARGERS } from '../simulation/battery';
import { REGIONS } from '../wire/regions';

export const CAR_STATES = ['online', 'asleep', 'offline'];
const FLEET_CALLS = ['list', 'state', 'data', 'wake'];
const DAY_S = 24 * 3600;
const YEAR_S = 365 * DAY_S;
const LAST_DATE_MS = Date.UTC(9999, 0);

/** Refuses unknown fields, so that a typo fails loudly, and passes on only the fields that were sent. */
export class Checked extends ValidationPipe {
  constructor(expectedType) {
    super({ expectedType, whitelist: true, forbidNonWhitelisted: true });
  }

  async transform(sent = {}, metadata) {
    await super.transform(sent, metadata);
    return sent;
  }
}

// Unlike IsOptional, it does not let null through.
const IfSent = (...rules) =>
  applyDecorators(
    ValidateIf((dto, value) => value !== undefined),
    ...rules,
  );

const Between = (min, max) => applyDecorators(Min(min), Max(max));

const IsVin = () =>
  Matches(/^[A-Z\d]{17}$/, { message: '$property must be a VIN' });

const isHeader = ([name, value]) =>
  /^[\w-]+$/.test(name) && !isObject(value) && /^[ -~]*$/.test(value);

const AreHeaders = () =>
  ValidateBy({
    name: 'areHeaders',
    validator: {
      validate: value =>
        isObject(value) && Object.entries(value).every(isHeader),
      defaultMessage: () => '$property must map names to one line of text',
    },
  });

export class ResetDto {
  @IfSent(IsInt(), Between(0, LAST_DATE_MS))
  nowMs;
}

export class DurationDto {
  @Between(0, YEAR_S)
  seconds;
}

export class AccountDto {
  @IfSent(IsIn(REGIONS))
  region;

  @IfSent(IsInt(), Between(1, 100))
  pageSize;

  @IfSent(IsInt(), Between(1, YEAR_S))
  accessLifeS;
}

export class FaultDto {
  @IsIn(['authorize', 'token', ...FLEET_CALLS])
  kind;

  @IfSent(IsVin())
  vin;

  @ValidateIf((dto, sent) => sent !== undefined || !(dto.delayMs || dto.drop))
  @IsInt()
  @Between(200, 599)
  status;

  @Allow()
  body;

  @IfSent(AreHeaders())
  headers;

  @IfSent(Between(0, 600_000))
  delayMs;

  @IfSent(IsBoolean())
  drop;

  @IfSent(IsBoolean())
  once;
}

export class RecordingDto {
  @IfSent(IsIn(FLEET_CALLS))
  kind;

  @IfSent(IsVin())
  vin;
}

export class StateDto {
  @IsIn(CAR_STATES)
  state;
}

export class DriveDto {
  @IfSent(IsInt(), Between(1, 160))
  speedMph;

  @IsOptional()
  @Between(0.1, 5000)
  routeMiles;
}

export class ChargeDto {
  @IfSent(IsIn(Object.keys(CHARGERS)))
  charger;

  @IfSent(Between(0, DAY_S))
  startsInS;
}

export class PunctureDto {
  @IfSent(IsIn(['fl', 'fr', 'rl', 'rr']))
  wheel;
}

export class AdjustDto {
  @IfSent(Between(1, YEAR_S))
  sleepAfterS;

  @IsOptional()
  @Between(0, 3600)
  wakeDelayS;

  @IfSent(Between(0, 3600))
  hourlyCheckInS;

  @IfSent(Between(0, 100))
  socPct;

  @IfSent(IsInt(), Between(50, 100))
  chargeLimitPct;

  @IfSent(IsBoolean())
  locked;

  @IfSent(IsBoolean())
  sentry;

  @IfSent(IsIn(['Rated', 'Ideal']))
  rangeDisplay;

  @IfSent(Between(0, 100))
  parkedDrainPctPerDay;

  @IfSent(Between(0, 100))
  sentryDrainPctPerDay;
}

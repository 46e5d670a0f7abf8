import {
  Bind,
  Body,
  Controller,
  Dependencies,
  HttpCode,
  Post,
  UseGuards,
  ValidationPipe,
} from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { BrokerFailure } from '../failures/brokerFailure';
import { ExchangeDto, RefreshDto } from './grants.dto';
import { GrantsService } from './grants.service';

const exceptionFactory = errors =>
  new BrokerFailure('bad_request', {
    message: errors
      .flatMap(error => Object.values(error.constraints))
      .join('; '),
  });

// Babel emits no parameter types, so a pipe that is not told the type checks nothing.
const BodyOf = expectedType =>
  Body(new ValidationPipe({ expectedType, exceptionFactory }));

@Controller('auth')
@UseGuards(ThrottlerGuard)
@Dependencies(GrantsService)
export class GrantsController {
  constructor(grants) {
    this.grants = grants;
  }

  @Post('exchange')
  @HttpCode(200)
  @Bind(BodyOf(ExchangeDto))
  exchange(body) {
    return this.grants.exchange(body);
  }

  @Post('refresh')
  @HttpCode(200)
  @Bind(BodyOf(RefreshDto))
  refresh(body) {
    return this.grants.refresh(body);
  }
}

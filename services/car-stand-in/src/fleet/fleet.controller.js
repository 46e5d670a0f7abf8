import {
  All,
  Bind,
  Controller,
  Dependencies,
  Get,
  Param,
  Post,
  Query,
  Req,
  StreamableFile,
  ValidationPipe,
} from '@nestjs/common';
import { Call } from '../wire/call';
import { fleetError } from '../wire/errors';
import { AccessGuard } from './access.guard';
import { EndpointsDto, PageDto } from './fleet.dto';
import { FleetService } from './fleet.service';

const QueryOf = expectedType =>
  Query(new ValidationPipe({ expectedType, transform: true }));

const asJson = bytes => new StreamableFile(bytes, { type: 'application/json' });

@Controller(':region/api/1')
@Dependencies(FleetService)
export class FleetController {
  constructor(fleet) {
    this.fleet = fleet;
  }

  @Get('vehicles')
  @Call('list', AccessGuard)
  @Bind(QueryOf(PageDto))
  list(query) {
    return asJson(this.fleet.list(query.page, query.per_page));
  }

  @Get('vehicles/:tag')
  @Call('state', AccessGuard)
  @Bind(Param('tag'))
  state(tag) {
    return asJson(this.fleet.state(tag));
  }

  @Get('vehicles/:tag/vehicle_data')
  @Call('data', AccessGuard)
  @Bind(Param('tag'), QueryOf(EndpointsDto), Req())
  data(tag, { endpoints }, { scopes }) {
    return asJson(this.fleet.data(tag, endpoints?.split(';'), scopes));
  }

  @Post('vehicles/:tag/wake_up')
  @Call('wake', AccessGuard)
  @Bind(Param('tag'))
  wake(tag) {
    return asJson(this.fleet.wake(tag));
  }

  // Logged too, so that a test of the whole log would notice a command sent to a car.
  @All('*rest')
  @Call('unknown')
  unknown() {
    throw fleetError(404);
  }
}

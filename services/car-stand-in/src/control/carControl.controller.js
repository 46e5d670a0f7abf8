import {
  Bind,
  Body,
  Controller,
  Dependencies,
  NotFoundException,
  Param,
  Patch,
  Post,
  UseGuards,
} from '@nestjs/common';
import { OwnPagesGuard } from '../wire/ownPages.guard';
import { World } from '../world';
import { carView } from './carView';
import {
  AdjustDto,
  ChargeDto,
  Checked,
  DriveDto,
  DurationDto,
  PunctureDto,
  StateDto,
} from './control.dto';

const BindVinAnd = Dto => Bind(Param('vin'), Body(new Checked(Dto)));

@Controller('control/cars/:vin')
@UseGuards(OwnPagesGuard)
@Dependencies(World)
export class CarControlController {
  constructor(world) {
    this.world = world;
  }

  @Patch()
  @BindVinAnd(AdjustDto)
  adjust(vin, changes) {
    return this.change(vin, car => car.adjust(changes));
  }

  @Post('state')
  @BindVinAnd(StateDto)
  setState(vin, { state }) {
    return this.change(vin, car => car.setState(state));
  }

  @Post('drive')
  @BindVinAnd(DriveDto)
  drive(vin, { speedMph, routeMiles }) {
    return this.change(vin, car => car.drive(speedMph, routeMiles));
  }

  @Post('park')
  @Bind(Param('vin'))
  park(vin) {
    return this.change(vin, car => car.park());
  }

  @Post('charge')
  @BindVinAnd(ChargeDto)
  charge(vin, { charger, startsInS }) {
    return this.change(vin, car => car.charge(charger, startsInS));
  }

  @Post('puncture')
  @BindVinAnd(PunctureDto)
  puncture(vin, { wheel }) {
    return this.change(vin, car => car.puncture(wheel));
  }

  @Post('repair')
  @Bind(Param('vin'))
  repair(vin) {
    return this.change(vin, car => car.repair());
  }

  @Post('skip')
  @BindVinAnd(DurationDto)
  skip(vin, { seconds }) {
    return this.change(vin, car => car.skip(seconds));
  }

  change(vin, action) {
    const car = this.world.fleet.takeControl(vin);
    if (!car) {
      throw new NotFoundException('No car has this VIN.');
    }
    action(car);
    return carView(car);
  }
}

import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  Patch,
  Post,
  Query,
  UseGuards,
} from '@nestjs/common';
import { OwnPagesGuard } from '../wire/ownPages.guard';
import { World } from '../world';
import { carView } from './carView';
import {
  AccountDto,
  Checked,
  DurationDto,
  FaultDto,
  RecordingDto,
  ResetDto,
} from './control.dto';
import { readRecording } from './recording';

@Controller('control')
@UseGuards(OwnPagesGuard)
@Dependencies(World)
export class ControlController {
  constructor(world) {
    this.world = world;
  }

  @Post('reset')
  @Bind(Body(new Checked(ResetDto)))
  reset({ nowMs }) {
    this.world.reset(nowMs);
  }

  @Post('clock/advance')
  @Bind(Body(new Checked(DurationDto)))
  advanceClock({ seconds }) {
    this.world.advanceClock(seconds);
  }

  @Get('cars')
  cars() {
    const { fleet } = this.world;
    return fleet.cars.map(car => ({
      ...carView(car),
      isRecorded: Boolean(fleet.recorded('data', car.profile.vin)),
    }));
  }

  @Patch('account')
  @Bind(Body(new Checked(AccountDto)))
  adjustAccount(changes) {
    Object.assign(this.world.account, changes);
  }

  @Post('account/expire')
  expireAccessTokens() {
    this.world.account.expireAccessTokens();
  }

  @Post('account/revoke')
  revoke() {
    this.world.account.revoke();
  }

  @Post('account/withdraw-location')
  withdrawLocation() {
    this.world.account.locationWithdrawn = true;
  }

  @Post('faults')
  @Bind(Body(new Checked(FaultDto)))
  injectFault(fault) {
    this.world.faults.add(fault);
  }

  @Delete('faults')
  clearFaults() {
    this.world.faults.clear();
  }

  @Post('recordings')
  @Bind(Body(), Query(new Checked(RecordingDto)))
  play(bytes, chosen) {
    const recording = readRecording(bytes, chosen);
    this.world.fleet.play(recording);
    return { kind: recording.kind, vins: recording.cars.map(car => car.vin) };
  }

  @Delete('recordings')
  clearRecordings() {
    this.world.fleet.clearRecordings();
  }

  @Get('log')
  log() {
    return this.world.log.rows;
  }

  @Delete('log')
  clearLog() {
    this.world.log.clear();
  }
}

import { Module } from '@nestjs/common';
import { minutes, ThrottlerModule } from '@nestjs/throttler';
import { GrantsController } from './grants/grants.controller';
import { GrantsService } from './grants/grants.service';
import { SETTINGS } from './settings';

@Module({ controllers: [GrantsController], providers: [GrantsService] })
export class BrokerModule {
  static with(settings) {
    return {
      module: BrokerModule,
      imports: [
        ThrottlerModule.forRoot([
          { ttl: minutes(1), limit: settings.callsPerMinute },
        ]),
      ],
      providers: [{ provide: SETTINGS, useValue: settings }],
    };
  }
}

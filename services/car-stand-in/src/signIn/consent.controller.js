import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  BadRequestException,
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  Post,
  Query,
  Redirect,
  ValidationPipe,
} from '@nestjs/common';
import Mustache from 'mustache';
import { Call } from '../wire/call';
import { OwnPagesGuard } from '../wire/ownPages.guard';
import { World } from '../world';
import { AnswerDto, AuthorizeDto } from './consent.dto';

const LOCATION_SCOPE = 'vehicle_location';
const PAGE = readFileSync(path.join(__dirname, 'consent.html'), 'utf8');

const checkedAs = expectedType => new ValidationPipe({ expectedType });

@Controller('oauth2/v3/authorize')
@Dependencies(World)
export class ConsentController {
  constructor(world) {
    this.world = world;
  }

  @Get()
  @Call('authorize')
  @Bind(Query(checkedAs(AuthorizeDto)))
  ask(query) {
    this.requireRegistered(query);
    return Mustache.render(PAGE, {
      asksLocation: query.scope.split(' ').includes(LOCATION_SCOPE),
    });
  }

  @Post()
  @Call('authorize', OwnPagesGuard)
  @Redirect()
  @Bind(Query(checkedAs(AuthorizeDto)), Body(checkedAs(AnswerDto)))
  answer(query, { answer, shareLocation }) {
    this.requireRegistered(query);
    const outcome =
      answer === 'allow'
        ? { code: this.allow(query, Boolean(shareLocation)) }
        : { error: 'access_denied' };
    const search = new URLSearchParams({ ...outcome, state: query.state });
    return { url: `${query.redirect_uri}?${search}`, statusCode: 302 };
  }

  allow(query, sharesLocation) {
    this.world.fleet.greetNewcomer();
    return this.world.account.issueCode({
      challenge: query.code_challenge,
      redirectUri: query.redirect_uri,
      scopes: query.scope
        .split(' ')
        .filter(scope => sharesLocation || scope !== LOCATION_SCOPE),
    });
  }

  requireRegistered(query) {
    const { clientId, redirectUris } = this.world.client;
    if (query.client_id !== clientId) {
      throw new BadRequestException('client_id is not registered');
    }
    if (!redirectUris.includes(query.redirect_uri)) {
      throw new BadRequestException('redirect_uri is not registered');
    }
  }
}

import { Catch } from '@nestjs/common';

/** Thrown to answer with exactly this status, body and headers. A string body goes out as it is. */
export class WireReply extends Error {
  constructor(status, body, headers = {}) {
    super(`Reply ${status}`);
    Object.assign(this, { status, body, headers });
  }
}

@Catch(WireReply)
export class WireReplyFilter {
  catch({ status, body, headers }, host) {
    host
      .switchToHttp()
      .getResponse()
      .status(status)
      .type(typeof body === 'string' ? 'text' : 'json')
      .set(headers)
      .send(body);
  }
}

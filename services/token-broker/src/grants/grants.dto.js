import { IsString, Matches } from 'class-validator';

const IsToken = () =>
  Matches(/^[!-~]{1,4096}$/, {
    message: '$property must be 1 to 4096 printable characters',
  });

export class ExchangeDto {
  @IsToken()
  code;

  @Matches(/^[\w.~-]{43,128}$/, {
    message: '$property must be a PKCE verifier of 43 to 128 characters',
  })
  codeVerifier;

  @IsString()
  redirectUri;

  @IsString()
  region;
}

export class RefreshDto {
  @IsToken()
  refreshToken;

  @IsString()
  region;
}

import { Equals, IsIn, IsNotEmpty, IsString, Matches } from 'class-validator';

export class AuthorizeDto {
  @Equals('code')
  response_type;

  @IsString()
  client_id;

  @IsString()
  redirect_uri;

  @IsString()
  @IsNotEmpty()
  scope;

  @IsString()
  @IsNotEmpty()
  state;

  @Matches(/^[\w-]{43}$/, {
    message: '$property must be a SHA-256 hash in base64url',
  })
  code_challenge;

  @Equals('S256')
  code_challenge_method;
}

export class AnswerDto {
  @IsIn(['allow', 'deny'])
  answer;
}

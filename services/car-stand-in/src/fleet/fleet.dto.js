import { Type } from 'class-transformer';
import { IsInt, IsOptional, IsString, Min } from 'class-validator';

export class PageDto {
  @IsOptional()
  @Type(() => Number)
  @IsInt()
  @Min(1)
  page;

  @IsOptional()
  @Type(() => Number)
  @IsInt()
  @Min(1)
  per_page;
}

export class EndpointsDto {
  @IsOptional()
  @IsString()
  endpoints;
}

import { Controller, Get, Param } from '@nestjs/common';
import { AirportDto } from '@travel-booking/contract';
import { Access } from '../common/access';
import { notFound } from '../common/api-error';
import { findAirport } from './airports';

@Access('agent')
@Controller('staff/airports')
export class StaffAirportsController {
  /** Finds an airport by its IATA code, in capitals. */
  @Get(':code')
  get(@Param('code') code: string): AirportDto {
    const airport = findAirport(code);
    if (!airport) throw notFound('airport');
    return { timeZone: airport.zone };
  }
}

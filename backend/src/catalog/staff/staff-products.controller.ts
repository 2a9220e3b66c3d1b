import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  ProductEditDto,
  ProductInputDto,
  StaffProductDto,
  StaffProductQueryDto,
  StaffProductRowPageDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../../common/access';
import { IdParam } from '../../common/input';
import { StaffProductsService } from './staff-products.service';

@Controller('staff/products')
@Access('agent')
export class StaffProductsController {
  constructor(private readonly products: StaffProductsService) {}

  @Get()
  list(@Query() query: StaffProductQueryDto): Promise<StaffProductRowPageDto> {
    return this.products.list(query);
  }

  @Get(':id')
  get(@IdParam() id: string): Promise<StaffProductDto> {
    return this.products.get(id);
  }

  @Post()
  create(
    @CurrentActor() actor: Actor,
    @Body() input: ProductInputDto,
  ): Promise<StaffProductDto> {
    return this.products.create(actor, input);
  }

  @Put(':id')
  update(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() edit: ProductEditDto,
  ): Promise<StaffProductDto> {
    return this.products.update(actor, id, edit);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@IdParam() id: string): Promise<void> {
    return this.products.remove(id);
  }
}

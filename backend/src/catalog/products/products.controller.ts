import { Controller, Get } from '@nestjs/common';
import { ProductDto } from '@travel-booking/contract';
import { Access } from '../../common/access';
import { notFound } from '../../common/api-error';
import { IdParam } from '../../common/input';
import { PublicReads } from '../../database/public-reads';
import { ProductsService } from './products.service';

@Controller('products')
@Access('public')
export class ProductsController {
  constructor(
    private readonly products: ProductsService,
    private readonly reads: PublicReads,
  ) {}

  @Get(':id')
  async detail(@IdParam() id: string): Promise<ProductDto> {
    const product = await this.reads.short(() => this.products.detail(id));
    if (!product.published) throw notFound('product');
    return product;
  }
}

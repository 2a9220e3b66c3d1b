import {
  Body,
  Delete,
  Get,
  HttpCode,
  Inject,
  Post,
  Put,
  Query,
  Req,
  type Type,
} from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import { RangeResultDto, type DtoClass } from '@travel-booking/contract';
import {
  Access,
  CurrentActor,
  type AccessLevel,
  type Actor,
} from '../../common/access';
import { Attempt, type KeyedAttempt } from '../../common/attempt';
import { IdParam } from '../../common/input';
import { Once } from '../../database/once';

interface RecordService<Search, Listed, Input, Saved> {
  list(query: Search): Promise<Listed>;
  get(id: string): Promise<Saved>;
  create(actor: Actor, input: Input): Promise<Saved>;
  update(
    actor: Actor,
    id: string,
    edit: Input & { version: number },
  ): Promise<Saved>;
  remove(id: string): Promise<void>;
}

/** A service, and the classes that check its requests and describe its replies. */
interface RecordKind<
  Search extends object,
  Listed,
  Input extends object,
  Saved,
> {
  service: Type<NoInfer<RecordService<Search, Listed, Input, Saved>>>;
  writers: AccessLevel;
  /** The writers, unless given. */
  readers?: AccessLevel;
  query: DtoClass<Search>;
  page: Type<Listed>;
  input: DtoClass<Input>;
  edit: DtoClass<NoInfer<Input> & { version: number }>;
  record: Type<Saved>;
  /** For fields that stay as they are when an edit leaves them out. */
  kept?: (
    sent: Partial<NoInfer<Input>>,
    stored: NoInfer<Saved>,
    edit: NoInfer<Input>,
  ) => Partial<NoInfer<Input>>;
}

/** Gives a route's last parameter its class, which the compiler can't for a generic one. `DtoPipe` and OpenAPI read it. */
function Checks(dto: DtoClass): MethodDecorator {
  return (target, key) => {
    const types: unknown[] = Reflect.getMetadata(
      'design:paramtypes',
      target,
      key,
    );
    types[types.length - 1] = dto;
  };
}

/** The base of a controller that lists, reads, creates, replaces and deletes one kind of record. */
export function recordRoutes<
  Search extends object,
  Listed,
  Input extends object,
  Saved extends { id: string },
>(kind: RecordKind<Search, Listed, Input, Saved>): Type<object> {
  const { writers, readers = writers } = kind;

  class RecordRoutes {
    @Inject(kind.service)
    private readonly records!: RecordService<Search, Listed, Input, Saved>;

    @Inject(Once)
    private readonly once!: Once;

    @Get()
    @Access(readers)
    @Checks(kind.query)
    @ApiOkResponse({ type: kind.page })
    list(@Query() query: Search): Promise<Listed> {
      return this.records.list(query);
    }

    @Get(':id')
    @Access(readers)
    @ApiOkResponse({ type: kind.record })
    get(@IdParam() id: string): Promise<Saved> {
      return this.records.get(id);
    }

    @Post()
    @Access(writers)
    @Checks(kind.input)
    @ApiCreatedResponse({ type: kind.record })
    async create(
      @CurrentActor() actor: Actor,
      @Attempt() attempt: KeyedAttempt | null,
      @Body() input: Input,
    ): Promise<Saved> {
      const id = await this.once.run(
        attempt,
        async () => (await this.records.create(actor, input)).id,
      );
      return this.records.get(id);
    }

    @Put(':id')
    @Access(writers)
    @Checks(kind.edit)
    @ApiOkResponse({ type: kind.record })
    async update(
      @CurrentActor() actor: Actor,
      @Attempt() attempt: KeyedAttempt | null,
      @IdParam() id: string,
      @Req() { body: sent }: { body: Partial<Input> },
      @Body() edit: Input & { version: number },
    ): Promise<Saved> {
      await this.once.run(attempt, async () => {
        const kept = kind.kept?.(sent, await this.records.get(id), edit);
        await this.records.update(actor, id, { ...edit, ...kept });
      });
      return this.records.get(id);
    }

    @Delete(':id')
    @Access(writers)
    @HttpCode(204)
    @ApiNoContentResponse()
    remove(@IdParam() id: string): Promise<void> {
      return this.records.remove(id);
    }
  }
  return RecordRoutes;
}

interface RangeService<Range> {
  saveRange(actor: Actor, range: Range): Promise<RangeResultDto>;
}

/** The same for stock that has a record a day, with a route that sets up many days. */
export function datedStockRoutes<
  Search extends object,
  Listed,
  Input extends object,
  Saved extends { id: string },
  Range extends object,
>(
  kind: RecordKind<Search, Listed, Input, Saved> & {
    service: Type<NoInfer<RangeService<Range>>>;
    range: DtoClass<Range>;
  },
): Type<object> {
  class DatedStockRoutes extends recordRoutes(kind) {
    @Inject(kind.service)
    private readonly stock!: RangeService<Range>;

    @Inject(Once)
    private readonly once!: Once;

    @Post('range')
    @Access(kind.writers)
    @HttpCode(200)
    @ApiOperation({
      summary:
        'Sets up the chosen weekdays of a range of dates, all or nothing.',
    })
    @Checks(kind.range)
    @ApiOkResponse({ type: RangeResultDto })
    saveRange(
      @CurrentActor() actor: Actor,
      @Attempt() attempt: KeyedAttempt | null,
      @Body() range: Range,
    ): Promise<RangeResultDto> {
      return this.once.run(attempt, () => this.stock.saveRange(actor, range));
    }
  }
  return DatedStockRoutes;
}

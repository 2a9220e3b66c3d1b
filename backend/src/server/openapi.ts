import type { INestApplication } from '@nestjs/common';
import {
  ApiProperty,
  DocumentBuilder,
  getSchemaPath,
  SwaggerModule,
  type OpenAPIObject,
} from '@nestjs/swagger';
import { describedFields, ErrorDto } from '@travel-booking/contract';

/** Adds each field rule's limits to the types that Swagger's build plugin read. */
function describeFields(): void {
  for (const { target, key, schema } of describedFields) {
    const read = (
      target.constructor as {
        _OPENAPI_METADATA_FACTORY?: () => Record<string, object>;
      }
    )._OPENAPI_METADATA_FACTORY?.()[key];
    ApiProperty({ ...read, ...schema })(target, key);
  }
}

export function describeApi(app: INestApplication): OpenAPIObject {
  describeFields();
  const outline = new DocumentBuilder()
    .setTitle('Tabiji')
    .setDescription(
      'Search, book and carry a travel agency’s trips. `x-access` says who may call each route.',
    )
    .setVersion('1')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .addGlobalResponse({
      status: '4XX',
      description: 'A refusal',
      schema: { $ref: getSchemaPath(ErrorDto) },
    })
    .build();
  return SwaggerModule.createDocument(app, outline, {
    extraModels: [ErrorDto],
  });
}

export function serveApiDocs(app: INestApplication): void {
  SwaggerModule.setup('api', app, () => describeApi(app), {
    customSiteTitle: 'Tabiji API',
    swaggerOptions: { validatorUrl: null },
  });
}

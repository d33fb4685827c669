import swagger from '@fastify/swagger';
import { problemSchema } from '@lotlap/domain';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { type App, PUBLIC } from './routing.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    formFields?: z.ZodType;
  }
}

/** Describes a streamed upload, whose fields the handler checks itself. */
export const multipartOf = (formFields: z.ZodType) => ({ formFields });

export async function describeRoutes(app: App, publicUrl: string) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lotlap', version: '1' },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const { access, formFields } = input.route.config ?? {};
      const schema = {
        ...input.schema,
        ...(formFields && {
          consumes: ['multipart/form-data'],
          body: formFields.and(z.object({ file: z.file() })),
        }),
        response: {
          ...((input.schema?.response as object | undefined) ?? { 200: z.unknown() }),
          default: problemSchema,
        },
        security: access === 'public' ? [] : [{ bearer: [] }],
        'x-access': access,
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });
  app.get('/openapi.json', { config: PUBLIC, schema: { summary: 'This description' } }, () => app.swagger());
}

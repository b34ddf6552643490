import { english, type Catalog } from '@frontline/core/catalog';
import type { FastifyRequest } from 'fastify';

/** The catalog that words the reply to a request. English is the only one. */
export const wordsFor: (request: FastifyRequest) => Catalog = () => english;

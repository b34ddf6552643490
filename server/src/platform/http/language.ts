import { firstKnownLanguage, type Language } from '@frontline/core';
import { catalogOf, type Catalog } from '@frontline/core/catalog';
import type { FastifyRequest } from 'fastify';

/** The language that a request's `Accept-Language` weighs highest among those that have a catalog. */
export function languageOf({
  headers,
}: Pick<FastifyRequest, 'headers'>): Language {
  const tags = (headers['accept-language'] ?? '')
    .split(',', 20)
    .map((range) => {
      const [tag = '', weight = '1'] = range.replaceAll(' ', '').split(/;q=/i);
      return { tag, weight: Number(weight) };
    })
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => b.weight - a.weight)
    .map(({ tag }) => tag);
  return firstKnownLanguage(tags);
}

/** The catalog that words the reply to a request. */
export function wordsFor(request: FastifyRequest): Catalog {
  return catalogOf(languageOf(request));
}

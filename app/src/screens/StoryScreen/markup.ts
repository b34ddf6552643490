const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

export type Markup = { readonly source: string };
type Part = Markup | string | number | null | undefined | false | Part[];

function render(part: Part): string {
  if (part === null || part === undefined || part === false) return '';
  if (Array.isArray(part)) return part.map(render).join('');
  if (typeof part === 'object') return part.source;
  return String(part).replace(/[&<>"']/g, (sign) => ENTITIES[sign] ?? sign);
}

/** A template in which every value is text, unless it came from this function itself. */
export function markup(
  template: TemplateStringsArray,
  ...parts: Part[]
): Markup {
  return {
    source: template
      .map((literal, index) => literal + render(parts[index]))
      .join(''),
  };
}

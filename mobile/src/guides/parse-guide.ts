import { lexer, type MarkedToken, type Token } from 'marked';

import { presentNote } from '../calculators/engine/present-result';
import { listUsedSources } from '../calculators/engine/sources';
import type { Environment } from '../calculators/engine/tool';
import { createUsageNotes } from '../calculators/engine/usage-notes';
import { findCatalogEntry } from '../catalog/catalog';
import type { GuideBlock, GuideDocument, GuideLink, TextSpan } from './document';
import { findGuide } from './guide-library';
import { PlaceholderResolver } from './placeholder-resolver';

export const MAX_BODY_LENGTH = 20_000;
/** The lexer's time is quadratic in the length of a malformed paragraph. */
export const MAX_PARAGRAPH_LENGTH = 1500;
const BLANK_LINE = /\r?\n\r?\n/;

type SpanStyle = Omit<TextSpan, 'text'>;

/** Only these targets are links. Any other, `http:` included, renders as plain text. */
function findLink(href: string, { pack }: Environment): GuideLink | undefined {
  const [, scheme, id = ''] = /^(tool|guide):(.+)$/.exec(href) ?? [];
  if (scheme === 'tool' && findCatalogEntry(id)) return { kind: 'tool', toolId: id };
  if (scheme === 'guide' && findGuide(pack, id)) return { kind: 'guide', guideId: id };
  if (href === 'screen:tax-calendar') return { kind: 'tax-calendar' };
  return /^https:\/\/[^\s/]/.test(href) ? { kind: 'web', url: href } : undefined;
}

/** Placeholders are filled after lexing, so text from the pack is never read as Markdown. */
function convertTokens(
  tokens: Token[],
  resolver: PlaceholderResolver,
  environment: Environment,
): GuideBlock[] {
  function convertToSpans(children: Token[], style: SpanStyle = {}): TextSpan[] {
    return (children as MarkedToken[]).flatMap((token): TextSpan[] => {
      switch (token.type) {
        case 'strong':
        case 'em':
          return convertToSpans(token.tokens, { ...style, isStrong: true });
        case 'link': {
          const link = findLink(token.href, environment);
          if (!link) resolver.unresolved.push(token.href);
          return convertToSpans(token.tokens, { ...style, link });
        }
        case 'br':
        case 'space':
          return [{ text: '\n' }];
        case 'list':
          return token.items.flatMap((item) => [{ text: '\n• ' }, ...convertToSpans(item.tokens)]);
        case 'html':
          return [];
        default:
          if ('tokens' in token && token.tokens) return convertToSpans(token.tokens, style);
          if (!('text' in token)) return [];
          return [{ ...style, text: resolver.fillText(token.text.replace(/\s*\n\s*/g, ' ')) }];
      }
    });
  }

  function convertToText({ tokens: children }: { tokens: Token[] }): string {
    return convertToSpans(children)
      .map(({ text }) => text)
      .join('');
  }

  return (tokens as MarkedToken[]).flatMap((token): GuideBlock[] => {
    switch (token.type) {
      case 'heading':
        return [{ kind: 'heading', spans: convertToSpans(token.tokens) }];
      case 'paragraph':
        return [
          resolver.findBlock(token.text) ?? {
            kind: 'paragraph',
            spans: convertToSpans(token.tokens),
          },
        ];
      case 'code':
        return [{ kind: 'paragraph', spans: [{ text: token.text }] }];
      case 'blockquote':
        return [{ kind: 'tip', spans: convertToSpans(token.tokens) }];
      case 'list':
        return [
          {
            kind: 'list',
            firstNumber: token.ordered ? Number(token.start) : undefined,
            items: token.items.map((item) => convertToSpans(item.tokens)),
          },
        ];
      case 'table':
        return [
          {
            kind: 'table',
            header: token.header.map(convertToText),
            rows: token.rows.map((cells) => cells.map(convertToText)),
          },
        ];
      default:
        return [];
    }
  });
}

function isWithinLimits(bodyMarkdown: string): boolean {
  return (
    bodyMarkdown.length <= MAX_BODY_LENGTH &&
    bodyMarkdown.split(BLANK_LINE).every(({ length }) => length <= MAX_PARAGRAPH_LENGTH)
  );
}

/** Returns undefined for a body that is too long or too deeply nested to show. */
export function parseGuide(
  bodyMarkdown: string,
  environment: Environment,
): GuideDocument | undefined {
  if (!isWithinLimits(bodyMarkdown)) return undefined;
  const resolver = new PlaceholderResolver(environment);
  let blocks: GuideBlock[];
  try {
    blocks = convertTokens(lexer(bodyMarkdown), resolver, environment);
  } catch (error) {
    if (error instanceof RangeError) return undefined;
    throw error;
  }
  return {
    blocks,
    notes: createUsageNotes(resolver.rates.usage).map(presentNote),
    sources: listUsedSources(resolver.rates),
    unresolved: resolver.unresolved,
  };
}

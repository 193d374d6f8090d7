import {lexer, type MarkedToken, type Token, type Tokens} from 'marked';
import {BOLD, BULLET} from '../../models/assistant/answer-text';

function bold(text: string): string {
  return BOLD + text.replaceAll(BOLD, '') + BOLD;
}

function listText({items, ordered, start}: Tokens.List): string {
  const lines = items.map((item, index) => {
    const marker = ordered ? `${Number(start) + index}.` : BULLET;
    return `${marker} ${textOfAll(item.tokens).trim()}`;
  });
  return lines.join('\n');
}

/** A phone has no room for columns, so each row becomes a list item. */
function tableText({header, rows}: Tokens.Table): string {
  const labels = header.map(cell => textOfAll(cell.tokens));
  const lines = rows.map(row => {
    const cells = row.map(({tokens}, column) =>
      column === 0
        ? bold(textOfAll(tokens))
        : `${labels[column]}: ${textOfAll(tokens)}`,
    );
    return `${BULLET} ${cells.join(' · ')}`;
  });
  return lines.join('\n');
}

function textOf(token: MarkedToken): string {
  switch (token.type) {
    case 'heading':
      return `\n${bold(textOfAll(token.tokens))}\n`;
    case 'paragraph':
    case 'blockquote':
      return `\n${textOfAll(token.tokens)}\n`;
    case 'code':
      return `\n${token.text}\n`;
    case 'list':
      return `\n${listText(token)}\n`;
    case 'table':
      return `\n${tableText(token)}\n`;
    case 'strong':
      return bold(textOfAll(token.tokens));
    case 'html':
      return token.text.replace(/<[^>]*>/g, ' ');
    default:
      if ('tokens' in token && token.tokens) {
        return textOfAll(token.tokens);
      }
      return 'text' in token ? token.text : '\n';
  }
}

function textOfAll(tokens: Token[]): string {
  return (tokens as MarkedToken[]).map(textOf).join('');
}

/** Reduces Markdown to what the app draws: lines, list items and bold. Links lose their address. */
export function simplifyMarkdown(markdown: string): string {
  return textOfAll(lexer(markdown))
    .split('\n')
    .map(line => line.replace(/ +/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
}

// A memory is plain text, so other journals' markup is taken out and all of their words are kept.
import MarkdownIt, { type Token } from 'markdown-it';

// In a diary an indented line is no code, and "[1]: see" is no link definition to be hidden.
const markdown = new MarkdownIt().disable(['code', 'reference', 'table', 'lheading']);

const OWN_LINK = /^dayone/;

function inlineText(tokens: Token[]): string {
  let text = '';
  let link = { href: '', from: 0 };
  for (const token of tokens) {
    if (token.type === 'link_open') {
      link = { href: String(token.attrGet('href')), from: text.length };
    } else if (token.type === 'link_close') {
      const href = markdown.normalizeLinkText(link.href);
      if (!OWN_LINK.test(href) && !href.endsWith(text.slice(link.from) || ' '))
        text += ` (${href})`;
    } else if (token.type === 'image') {
      const source = String(token.attrGet('src'));
      text += [token.content, OWN_LINK.test(source) ? '' : source].filter(Boolean).join(' ');
    } else {
      text += token.type.endsWith('break') ? '\n' : token.content;
    }
  }
  return text;
}

const tidied = (text: string): string => text.replace(/\n{3,}/g, '\n\n').trim();

/** `heading` is the one that the text opens with, if it does. `text` is the rest. */
export function fromMarkdown(source: string): { heading: string; text: string } {
  const tokens = markdown.parse(source.replaceAll('\u2028', '\n').replace(/[\0\u200b]/g, ''), {});
  let [heading, text, bullet] = ['', '', ''];
  let lastLine = 0;
  let listDepth = 0;
  tokens.forEach((token, at) => {
    if (token.type.endsWith('_list_open')) listDepth++;
    if (token.type.endsWith('_list_close')) listDepth--;
    if (token.type === 'list_item_open')
      bullet = `${'  '.repeat(listDepth - 1)}${token.info ? token.info + token.markup : '•'} `;
    if (token.type !== 'inline' && token.type !== 'fence') return;
    const words = token.children ? inlineText(token.children) : token.content.trimEnd();
    const [firstLine, nextLine] = token.map!;
    if (!heading && !text.trim() && tokens[at - 1]?.type === 'heading_open') heading = words.trim();
    else text += (firstLine > lastLine ? '\n\n' : '\n') + bullet + words;
    [bullet, lastLine] = ['', nextLine];
  });
  const ticked = text.replace(
    /^( *)• \[([ xX])\]/gm,
    (_, indent, tick) => indent + (tick === ' ' ? '☐' : '☑'),
  );
  return { heading, text: tidied(ticked) };
}

/** Daylio's editor writes line breaks, lists and emphasis as HTML. */
export function fromDaylioNote(note: string): string {
  const text = note
    .replace(/<br\s*\/?>|<\/(p|div|ul|ol)>/gi, '\n')
    .replace(/\n?<li>/gi, '\n• ')
    .replace(/<\/?(b|i|u|s|strong|em|strike|span|font|p|div|ul|ol|li)(\s[^<>]*)?>/gi, '')
    .replace(/&#?\w{1,10};/g, (entity) => markdown.utils.unescapeAll(entity));
  return tidied(text);
}
